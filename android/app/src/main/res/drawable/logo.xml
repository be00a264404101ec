<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M39 34H74V41H41V56.5H34V39Q34 34 39 34ZM69 74H34V67H67V51.5H74V69Q74 74 69 74Z" />
    <path android:fillColor="#FBBF24" android:pathData="M43 51.5H49V56.5H43ZM51 51.5H57V56.5H51ZM59 51.5H65V56.5H59Z" />
</vector>
