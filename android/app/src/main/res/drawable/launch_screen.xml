<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/screen"/>
  <item android:drawable="@drawable/ic_logo" android:gravity="center" android:width="216dp" android:height="216dp"/>
</layer-list>
