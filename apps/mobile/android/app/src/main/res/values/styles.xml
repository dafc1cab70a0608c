<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The date picker, the caret and the selection handles use the accent. -->
        <item name="colorAccent">@color/accent_text</item>
        <item name="colorPrimary">@color/panel</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

    <style name="TransparentTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:colorAccent">@color/accent_text</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowBackground">@android:color/transparent</item>
        <item name="android:windowIsTranslucent">true</item>
    </style>

    <!-- The launcher inflates a widget, and cannot load this app's fonts. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/secondary_text</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetText.Overline">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:letterSpacing">0.02</item>
        <item name="android:textAllCaps">true</item>
    </style>

    <style name="WidgetText.Badge">
        <item name="android:background">@drawable/widget_badge</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:minHeight">24dp</item>
        <item name="android:paddingHorizontal">8dp</item>
        <item name="android:visibility">gone</item>
    </style>
</resources>
