<!-- The system draws this at 288 dp, so the logo is 96 dp wide, as in launch_screen.xml. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/app_logo"
    android:inset="33.33%" />
