CREATE TYPE "public"."specialty" AS ENUM('allergology', 'cardiology', 'dermatology', 'ear_nose_throat', 'endocrinology', 'gastroenterology', 'general_medicine', 'geriatrics', 'gynaecology', 'internal_medicine', 'neurology', 'oncology', 'ophthalmology', 'orthopaedics', 'paediatrics', 'psychiatry', 'pulmonology', 'rheumatology', 'urology');--> statement-breakpoint
CREATE TYPE "public"."queue_state" AS ENUM('waiting', 'called', 'left');--> statement-breakpoint
CREATE TYPE "public"."email_status" AS ENUM('sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."email_type" AS ENUM('instructions', 'confirmation', 'reminder', 'cancellation');--> statement-breakpoint
CREATE TYPE "public"."charge_reason" AS ENUM('visit', 'no_show', 'late_cancel');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('pending', 'paid', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('open', 'closing', 'cancelled', 'paid');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('due', 'pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."health_data_kind" AS ENUM('visit', 'thread', 'photo');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('sv', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('patient', 'coordinator', 'specialist');--> statement-breakpoint
CREATE TYPE "public"."task_kind" AS ENUM('follow_up', 'refund_failed');--> statement-breakpoint
CREATE TYPE "public"."cancel_cause" AS ENUM('hold_expired', 'hold_released', 'patient', 'clinic', 'not_called', 'drop_in_closed');--> statement-breakpoint
CREATE TYPE "public"."slot_status" AS ENUM('free', 'held', 'booked');--> statement-breakpoint
CREATE TYPE "public"."visit_kind" AS ENUM('booked_by_staff', 'booked_by_patient', 'drop_in', 'follow_up');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('pending_payment', 'scheduled', 'ready', 'in_call', 'completed', 'cancelled', 'no_show', 'late_cancelled');--> statement-breakpoint
CREATE TABLE "agreement_guesses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"wrong" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner" text NOT NULL,
	"code" text NOT NULL,
	"ends_on" date,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "agreements_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "room_seats" (
	"room_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seat_key" uuid NOT NULL,
	"connection_id" uuid,
	"present_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "room_seats_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "queue_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"specialty" "specialty" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"position" integer NOT NULL,
	"state" "queue_state" DEFAULT 'waiting' NOT NULL,
	CONSTRAINT "queue_entries_one_per_visit" UNIQUE("visit_id"),
	CONSTRAINT "queue_entries_position" CHECK ("queue_entries"."position" >= 1)
);
--> statement-breakpoint
CREATE TABLE "email_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"type" "email_type" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"status" "email_status" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"type" "email_type" NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "pending_emails_once" UNIQUE("visit_id","type")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_body_length" CHECK (char_length("messages"."body") <= 2000)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_of_message" UNIQUE("message_id","position")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"unread_patient" integer DEFAULT 0 NOT NULL,
	"unread_staff" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_subject_length" CHECK (char_length("threads"."subject") <= 100)
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"provider_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"amount_sek" integer NOT NULL,
	"reason" charge_reason NOT NULL,
	"status" charge_status NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"provider_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"amount_ore" integer NOT NULL,
	"status" "payment_status" DEFAULT 'open' NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	"refund" "refund_status",
	"refund_attempts" integer DEFAULT 0 NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"sync_at" timestamp (3) with time zone,
	CONSTRAINT "payments_refund_of_paid" CHECK ("payments"."refund" is null or "payments"."status" = 'paid')
);
--> statement-breakpoint
CREATE TABLE "health_data_reads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reader_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" "health_data_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "specialists" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"specialty" "specialty" NOT NULL,
	"certificate_number" text NOT NULL,
	"years_experience" integer NOT NULL,
	"drop_in_active" boolean DEFAULT false NOT NULL,
	CONSTRAINT "specialists_years" CHECK ("specialists"."years_experience" >= 0)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "role" NOT NULL,
	"personal_number" text NOT NULL,
	"given_name" text NOT NULL,
	"surname" text NOT NULL,
	"name" text GENERATED ALWAYS AS (given_name || ' ' || surname) STORED NOT NULL,
	"email" text,
	"phone" text,
	"agreement_code" text,
	"language" "language" DEFAULT 'sv' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deactivated_at" timestamp (3) with time zone,
	CONSTRAINT "users_one_per_person" UNIQUE("personal_number"),
	CONSTRAINT "users_twelve_digits" CHECK ("users"."personal_number" ~ '^[0-9]{12}$')
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key_hash" text NOT NULL,
	"request" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"order" jsonb,
	"collect_at" timestamp (3) with time zone NOT NULL,
	"unanswered_collects" integer DEFAULT 0 NOT NULL,
	"step" text DEFAULT 'open_app' NOT NULL,
	"failure" text,
	"user_id" uuid,
	"token_salt" text,
	CONSTRAINT "sign_in_attempts_one_per_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_proofs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"completion_data" jsonb NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "task_kind" NOT NULL,
	"visit_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"done_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"specialist_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" "slot_status" DEFAULT 'free' NOT NULL,
	"held_until" timestamp (3) with time zone,
	CONSTRAINT "slots_end_after_start" CHECK ("slots"."end" > "slots"."start"),
	CONSTRAINT "slots_hold_has_end" CHECK (("slots"."status" = 'held') = ("slots"."held_until" is not null))
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"specialist_id" uuid,
	"slot_id" uuid,
	"kind" "visit_kind" NOT NULL,
	"specialty" "specialty" NOT NULL,
	"status" "visit_status" NOT NULL,
	"cancel_cause" "cancel_cause",
	"reason" text NOT NULL,
	"note" text,
	"follow_up_requested" boolean DEFAULT false NOT NULL,
	"room_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"price_sek" integer NOT NULL,
	"payment_id" uuid,
	"agreement_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"hold_expires_at" timestamp (3) with time zone,
	"ready_at" timestamp (3) with time zone,
	"ring_ends_at" timestamp (3) with time zone,
	"answered_at" timestamp (3) with time zone,
	"missed_call_at" timestamp (3) with time zone,
	CONSTRAINT "visits_one_payer" CHECK ("visits"."payment_id" is null or "visits"."agreement_code" is null),
	CONSTRAINT "visits_reason_length" CHECK (char_length("visits"."reason") <= 1000),
	CONSTRAINT "visits_note_length" CHECK (char_length("visits"."note") <= 10000),
	CONSTRAINT "visits_booked_has_time" CHECK ("visits"."kind" = 'drop_in' or ("visits"."specialist_id", "visits"."scheduled_at", "visits"."ends_at") is not null)
);
--> statement-breakpoint
ALTER TABLE "agreement_guesses" ADD CONSTRAINT "agreement_guesses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_seats" ADD CONSTRAINT "room_seats_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_seats" ADD CONSTRAINT "room_seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_entries" ADD CONSTRAINT "queue_entries_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_log" ADD CONSTRAINT "email_log_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_emails" ADD CONSTRAINT "pending_emails_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_data_reads" ADD CONSTRAINT "health_data_reads_reader_id_users_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_data_reads" ADD CONSTRAINT "health_data_reads_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "specialists" ADD CONSTRAINT "specialists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_attempts" ADD CONSTRAINT "sign_in_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_proofs" ADD CONSTRAINT "sign_in_proofs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_specialist_id_specialists_user_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."specialists"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_specialist_id_specialists_user_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."specialists"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_agreement_code_agreements_code_fk" FOREIGN KEY ("agreement_code") REFERENCES "public"."agreements"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "room_seats_of_connection" ON "room_seats" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "queue_entries_waiting" ON "queue_entries" USING btree ("specialty","position") WHERE "queue_entries"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "pending_emails_due" ON "pending_emails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "messages_of_thread" ON "messages" USING btree ("thread_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "threads_of_patient" ON "threads" USING btree ("patient_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_inbox" ON "threads" USING btree ("last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_unread_by_staff" ON "threads" USING btree ("unread_staff") WHERE "threads"."unread_staff" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "charges_one_live" ON "charges" USING btree ("visit_id") WHERE "charges"."voided_at" is null;--> statement-breakpoint
CREATE INDEX "charges_of_visit" ON "charges" USING btree ("visit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open" ON "payments" USING btree ("visit_id") WHERE "payments"."status" = 'open';--> statement-breakpoint
CREATE INDEX "payments_of_visit" ON "payments" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "payments_due" ON "payments" USING btree ("sync_at") WHERE "payments"."sync_at" is not null;--> statement-breakpoint
CREATE INDEX "health_data_reads_of_patient" ON "health_data_reads" USING btree ("patient_id","read_at");--> statement-breakpoint
CREATE INDEX "sessions_of_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_due" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_specialists" ON "users" USING btree ("id") WHERE "users"."role" in ('specialist');--> statement-breakpoint
CREATE INDEX "sign_in_attempts_due" ON "sign_in_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_one_open" ON "tasks" USING btree ("visit_id","kind") WHERE "tasks"."done_at" is null;--> statement-breakpoint
CREATE INDEX "tasks_open" ON "tasks" USING btree ("created_at","id") WHERE "tasks"."done_at" is null;--> statement-breakpoint
CREATE INDEX "slots_of_specialist" ON "slots" USING btree ("specialist_id","start");--> statement-breakpoint
CREATE INDEX "slots_on_offer" ON "slots" USING btree ("specialist_id","start") WHERE "slots"."status" <> 'booked';--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_per_slot" ON "visits" USING btree ("slot_id") WHERE "visits"."status" not in ('cancelled', 'late_cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_hold" ON "visits" USING btree ("patient_id") WHERE "visits"."status" = 'pending_payment';--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_drop_in" ON "visits" USING btree ("patient_id") WHERE "visits"."kind" = 'drop_in' and "visits"."status" in ('pending_payment', 'scheduled', 'ready', 'in_call');--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_call" ON "visits" USING btree ("specialist_id") WHERE "visits"."status" = 'in_call';--> statement-breakpoint
CREATE INDEX "visits_holds_due" ON "visits" USING btree ("hold_expires_at") WHERE "visits"."hold_expires_at" is not null;--> statement-breakpoint
CREATE INDEX "visits_unfinished" ON "visits" USING btree ("scheduled_at","id") WHERE "visits"."status" in ('pending_payment', 'scheduled', 'ready', 'in_call');--> statement-breakpoint
CREATE INDEX "visits_of_slot" ON "visits" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "visits_of_patient" ON "visits" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "visits_of_specialist" ON "visits" USING btree ("specialist_id","scheduled_at");--> statement-breakpoint
CREATE INDEX "visits_by_start" ON "visits" USING btree ("scheduled_at","id");