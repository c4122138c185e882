<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!--
      Purchases go through the Play Store process. Without this permission, the diagnostics uploader
      in Play Billing cannot send anything. ACCESS_NETWORK_STATE stays: its job scheduling needs it.
    -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
