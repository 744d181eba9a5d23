<resources>
    <string name="app_name">TiemLoc</string>
</resources>
