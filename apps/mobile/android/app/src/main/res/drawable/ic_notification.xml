<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="-16" android:translateY="-16">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32 28v-2a5 5 0 0 1 5-5h22a5 5 0 0 1 5 5v2z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26 44v-8a5 5 0 0 1 5-5h34a5 5 0 0 1 5 5v8H58c-5 0-4 7-10 7s-5-7-10-7z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M23 47h14c4 0 3 7 11 7s7-7 11-7h14a3 3 0 0 1 3 3v15a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V50a3 3 0 0 1 3-3z" />
    </group>
</vector>
