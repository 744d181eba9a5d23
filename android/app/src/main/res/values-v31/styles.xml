<resources>

    <!-- From Android 12, the system draws the launch screen: the launcher icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>

</resources>
