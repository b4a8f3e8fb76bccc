<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/foyer_surface" />
    <item android:drawable="@drawable/launch_blob_top" android:gravity="top|start" />
    <item android:drawable="@drawable/launch_blob_bottom" android:gravity="bottom|end" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>
