<resources>
    <string name="app_name">Tiệm Lộc</string>
</resources>
