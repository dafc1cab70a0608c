<!-- Lucide: wallet-cards -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:strokeColor="@color/icon_foreground"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M3 11h3.75a2 2 0 0 1 1.6 0.8l0.45 0.6a4 4 0 0 0 6.4 0l0.45-0.6a2 2 0 0 1 1.6-0.8H21M3 7h18" />
        <path
            android:strokeColor="@color/icon_foreground"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2z" />
    </group>
</vector>
