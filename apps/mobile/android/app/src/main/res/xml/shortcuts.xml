<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <capability
        android:name="custom.actions.intent.SAVE_DETAIL"
        app:queryPatterns="@array/save_detail_queries">
        <intent
            android:action="app.holdall.action.SAVE_DETAIL"
            android:targetClass="app.holdall.launchactions.LaunchActionActivity"
            android:targetPackage="app.holdall">
            <parameter android:name="title" android:key="title" android:mimeType="https://schema.org/Text" />
            <parameter android:name="detail" android:key="detail" android:mimeType="https://schema.org/Text" />
        </intent>
    </capability>

    <capability
        android:name="custom.actions.intent.SAVE_WARRANTY"
        app:queryPatterns="@array/save_warranty_queries">
        <intent
            android:action="app.holdall.action.SAVE_WARRANTY"
            android:targetClass="app.holdall.launchactions.LaunchActionActivity"
            android:targetPackage="app.holdall">
            <parameter android:name="title" android:key="title" android:mimeType="https://schema.org/Text" />
            <parameter android:name="length" android:key="length" android:mimeType="https://schema.org/Text" />
        </intent>
    </capability>

    <shortcut
        android:icon="@drawable/ic_shortcut_detail"
        android:shortcutId="save_detail"
        android:shortcutShortLabel="@string/shortcut_save_detail">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="holdall://new/detail"
            android:targetClass="app.holdall.launchactions.LaunchActionActivity"
            android:targetPackage="app.holdall" />
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_warranty"
        android:shortcutId="save_warranty"
        android:shortcutShortLabel="@string/shortcut_save_warranty">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="holdall://new/warranty"
            android:targetClass="app.holdall.launchactions.LaunchActionActivity"
            android:targetPackage="app.holdall" />
    </shortcut>
</shortcuts>
