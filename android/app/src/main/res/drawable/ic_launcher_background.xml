<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="#0C7352"
        android:endColor="#093F30"
        android:startColor="#0F8660" />
</shape>
