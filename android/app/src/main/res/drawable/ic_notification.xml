<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M2.00,12.00a10,10 0 1,0 20,0a10,10 0 1,0 -20,0zM11.00,12.00a1,1 0 1,0 2,0a1,1 0 1,0 -2,0zM9.60,6.20a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0zM15.12,10.21a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0zM13.01,16.69a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0zM6.19,16.69a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0zM4.08,10.21a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0z" />
</vector>
