<!-- The logo's 96 units fill the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#0E7490"
            android:pathData="M32 28v-2a5 5 0 0 1 5-5h22a5 5 0 0 1 5 5v2z" />
        <path
            android:fillColor="#A5F3FC"
            android:pathData="M26 44v-8a5 5 0 0 1 5-5h34a5 5 0 0 1 5 5v8H58c-5 0-4 7-10 7s-5-7-10-7z" />
        <path
            android:fillColor="#22D3EE"
            android:pathData="M23 47h14c4 0 3 7 11 7s7-7 11-7h14a3 3 0 0 1 3 3v15a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V50a3 3 0 0 1 3-3z" />
    </group>
</vector>
