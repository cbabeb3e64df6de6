<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen before Android 12, with the logo at the size that later versions use. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/app_background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
