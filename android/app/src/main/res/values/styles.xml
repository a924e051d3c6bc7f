<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/ground</item>
        <item name="colorAccent">@color/accent</item>
        <!-- The app draws its own fields, and AppCompat's drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Android 12 and later show the launcher icon on windowSplashScreenBackground instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch</item>
        <item name="android:windowSplashScreenBackground">@color/ground</item>
    </style>
</resources>
