<!-- Lucide: square-pen -->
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
            android:pathData="M12 3H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2v-7" />
        <path
            android:strokeColor="@color/icon_foreground"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M18.375 2.625a1 1 0 0 1 3 3l-9.013 9.014a2 2 0 0 1-0.853 0.505l-2.873 0.84a0.5 0.5 0 0 1-0.62-0.62l0.84-2.873a2 2 0 0 1 0.506-0.852z" />
    </group>
</vector>
