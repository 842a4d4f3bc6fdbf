DROP TABLE license_reminders, pending_receipts, licenses;
