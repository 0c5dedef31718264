<resources>
    <string name="app_name">Breachbell</string>
    <string name="connection_channel_name">Connection status</string>
    <string name="connection_status_starting">Connecting…</string>
</resources>
