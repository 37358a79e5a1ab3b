<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/app_background</item>
    <item name="colorAccent">@color/app_primary</item>
    <item name="colorPrimary">@color/app_primary</item>
  </style>
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash_screen</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_screen_logo</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
  </style>
</resources>
