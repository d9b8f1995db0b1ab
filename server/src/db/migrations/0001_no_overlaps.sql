CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_no_overlap"
  EXCLUDE USING gist ("specialist_id" WITH =, tstzrange("start", "end") WITH &&);
--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_no_overlap"
  EXCLUDE USING gist ("patient_id" WITH =, tstzrange("scheduled_at", "ends_at") WITH &&)
  WHERE ("kind" <> 'drop_in' AND "status" IN ('pending_payment', 'scheduled', 'ready', 'in_call'));
