<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path android:fillColor="#FF8A3C" android:pathData="M16,0 h32 a16,16 0 0 1 16,16 v32 a16,16 0 0 1 -16,16 h-32 a16,16 0 0 1 -16,-16 v-32 a16,16 0 0 1 16,-16 Z" />
    <path android:fillColor="#1F1F1F" android:pathData="M18,50 V29 a14,14 0 0 1 28,0 v21 Z" />
    <path android:fillColor="#FFF3EB" android:pathData="M29,50 V33 a6,6 0 0 1 12,0 v17 Z" />
</vector>
