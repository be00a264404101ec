<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M38 34H74V42H42V57H34V38Q34 34 38 34ZM70 74H34V66H66V51H74V70Q74 74 70 74Z" />
    <path android:fillColor="#FBBF24" android:pathData="M44.5 51H52.75V57H44.5ZM55.25 51H63.5V57H55.25Z" />
</vector>
