<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@drawable/mark"
        android:gravity="center" />
</layer-list>
