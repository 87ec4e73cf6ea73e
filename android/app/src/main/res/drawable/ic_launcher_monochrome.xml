<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <group>
            <clip-path android:pathData="M0,0 H100 V100 H0Z M50,85 C74,70 74,27 50,12 C26,27 26,70 50,85Z" />
            <path
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd"
                android:pathData="M47,79 C27.5,78 11.8,52.9 19.4,34.9 C38.9,35.9 54.6,61 47,79Z M53,79 C45.4,61 61.1,35.9 80.6,34.9 C88.2,52.9 72.5,78 53,79Z" />
        </group>
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50,81 C30,67 30,30 50,16 C70,30 70,67 50,81Z M50,69 C47,57 47,40 50,28 C53,40 53,57 50,69Z" />
    </group>
</vector>
