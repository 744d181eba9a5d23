<resources>
    <color name="background">#040814</color>
</resources>
