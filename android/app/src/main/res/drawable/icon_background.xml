<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="@color/brand_end" android:startColor="@color/brand_start" />
</shape>
