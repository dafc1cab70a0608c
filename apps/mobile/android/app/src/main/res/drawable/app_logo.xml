<!-- The drawing of libs/mobile/ui/src/content/AppLogo.tsx -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/panel"
        android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1-22 22H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0z" />
    <path
        android:fillColor="#0E7490"
        android:pathData="M32 28v-2a5 5 0 0 1 5-5h22a5 5 0 0 1 5 5v2z" />
    <path
        android:fillColor="#A5F3FC"
        android:pathData="M26 44v-8a5 5 0 0 1 5-5h34a5 5 0 0 1 5 5v8H58c-5 0-4 7-10 7s-5-7-10-7z" />
    <path
        android:fillColor="#22D3EE"
        android:pathData="M23 47h14c4 0 3 7 11 7s7-7 11-7h14a3 3 0 0 1 3 3v15a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V50a3 3 0 0 1 3-3z" />
</vector>
