<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="31">
        <path
            android:pathData="M12,1.5 l9,3.2 v7 c0,5.2 -3.7,9 -9,10.8 c-5.3,-1.8 -9,-5.6 -9,-10.8 v-7 z"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.6" />
        <path
            android:pathData="M7.5,9.5 h9 M14,7 l2.5,2.5 M16.5,13.5 h-9 M10,16 l-2.5,-2.5"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.6" />
    </group>
</vector>
