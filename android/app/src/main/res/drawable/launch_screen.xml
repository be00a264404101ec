<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand_start" />
    <item android:width="180dp" android:height="180dp" android:drawable="@drawable/logo" android:gravity="center" />
</layer-list>
