<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="54"
                android:centerY="51"
                android:endColor="#0A0710"
                android:gradientRadius="45"
                android:startColor="#45208A"
                android:type="radial" />
        </aapt:attr>
    </path>
</vector>
