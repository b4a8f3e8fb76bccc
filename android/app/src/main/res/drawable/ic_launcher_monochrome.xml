<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="21.5">
        <path android:fillColor="#FFFFFF" android:pathData="M18,50 V29 a14,14 0 0 1 28,0 v21 h-5 V33 a6,6 0 0 0 -12,0 v17 Z" />
    </group>
</vector>
