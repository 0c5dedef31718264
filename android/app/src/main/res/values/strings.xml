<resources>
    <string name="alerts_stopped_text">Raids can’t wake you. Tap to start alerts again.</string>
    <string name="alerts_stopped_title">Alerts stopped</string>
    <string name="app_name">Breachbell</string>
    <string name="connection_channel_name">Connection status</string>
    <string name="connection_status_starting">Connecting…</string>
</resources>
