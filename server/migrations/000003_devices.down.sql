DROP TABLE command_logs, scenes, device_events, device_states, devices;
