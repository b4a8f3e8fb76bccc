<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="300dp"
    android:height="280dp"
    android:viewportWidth="300"
    android:viewportHeight="280">
    <path android:fillColor="#FACAB4" android:pathData="M0,0 h262 c34,58 6,112 -58,128 c-58,14 -62,66 -100,104 c-34,34 -78,34 -104,14 Z" />
</vector>
