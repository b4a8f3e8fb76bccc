<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="320dp"
    android:height="300dp"
    android:viewportWidth="320"
    android:viewportHeight="300">
    <path android:fillColor="#FACAB4" android:pathData="M320,300 H36 c-26,-56 8,-104 70,-116 c64,-12 62,-72 98,-118 c32,-40 86,-44 116,-22 Z" />
</vector>
