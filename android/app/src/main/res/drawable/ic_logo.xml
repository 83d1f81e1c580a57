<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:strokeColor="@color/gold" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M54,78C48,73.5 41,72.5 33,73V46C37.5,45.7 41.5,46 45.5,47.2M54,78C60,73.5 67,72.5 75,73V46C70.5,45.7 66.5,46 62.5,47.2"/>
    <path android:fillColor="@color/gold" android:fillType="evenOdd" android:pathData="M54,28C56.5,28 57.8,30.5 57.8,34.5C57.8,44 55.6,60 54,72C52.4,60 50.2,44 50.2,34.5C50.2,30.5 51.5,28 54,28ZM54,31.3C53.1,31.3 52.7,32.5 52.7,34.5C52.7,37 53.2,40 54,40C54.8,40 55.3,37 55.3,34.5C55.3,32.5 54.9,31.3 54,31.3Z"/>
  </group>
</vector>
