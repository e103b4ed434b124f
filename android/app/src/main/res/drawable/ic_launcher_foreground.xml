<!-- The mark of assets/images/logo.svg, scaled to the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.667"
        android:scaleY="0.667">
        <path
            android:pathData="M73.8 34.2A28 28 0 1 0 73.8 73.8M65.3 42.7A16 16 0 1 0 65.3 65.3M54 54H84"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M47 54A7 7 0 1 0 61 54A7 7 0 1 0 47 54Z" />
    </group>
</vector>
