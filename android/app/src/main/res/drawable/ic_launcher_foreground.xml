<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:fillColor="#9CCC65"
            android:pathData="M47,79 C27.5,78 11.8,52.9 19.4,34.9 C38.9,35.9 54.6,61 47,79Z M53,79 C45.4,61 61.1,35.9 80.6,34.9 C88.2,52.9 72.5,78 53,79Z" />
        <path
            android:strokeColor="#6B9F42"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5"
            android:pathData="M45.7,77 C33.3,68.7 22.7,51.7 20.7,36.9 C33.1,45.2 43.7,62.2 45.7,77Z M54.3,77 C56.3,62.2 66.9,45.2 79.3,36.9 C77.3,51.7 66.7,68.7 54.3,77Z" />
        <path
            android:fillColor="#DCEDC8"
            android:pathData="M50,81 C30,67 30,30 50,16 C70,30 70,67 50,81Z" />
        <path
            android:strokeColor="#8FB07B"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8"
            android:pathData="M50,78 C42.3,61 42.3,36 50,19 C57.7,36 57.7,61 50,78Z" />
    </group>
</vector>
