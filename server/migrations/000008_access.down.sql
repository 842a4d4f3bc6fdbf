DROP TABLE session_panels;
