<!--
  Merged into the debug and playRelease builds only. Play Protect blocks an APK that declares a
  notification listener when it is installed from a file.
-->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">

  <queries>
    <package android:name="com.facepunch.rust.companion" />
  </queries>

  <application>
    <service
      android:name=".listener.CompanionListenerService"
      android:exported="false"
      android:label="@string/app_name"
      android:permission="android.permission.BIND_NOTIFICATION_LISTENER_SERVICE">
      <intent-filter>
        <action android:name="android.service.notification.NotificationListenerService" />
      </intent-filter>
    </service>
  </application>
</manifest>
