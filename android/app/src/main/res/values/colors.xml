<resources>
    <color name="background">#F8FAFC</color>
</resources>
