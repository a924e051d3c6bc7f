<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M54 24a24 30 0 1 0 0 60a24 30 0 1 0 0-60zM54 27a21 27 0 1 1 0 54a21 27 0 1 1 0-54zM54 37a9 10.5 0 1 0 0 21a9 10.5 0 1 0 0-21zM40.3 69.6C43 63.6 48 61 54 61s11 2.6 13.7 8.6A18 24 0 0 1 40.3 69.6z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="34"
                android:startY="28"
                android:endX="74"
                android:endY="80"
                android:startColor="#FF6B9D"
                android:endColor="#FF6B35" />
        </aapt:attr>
    </path>
</vector>
