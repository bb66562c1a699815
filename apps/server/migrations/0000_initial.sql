CREATE TYPE "public"."reimbursement_state" AS ENUM('draft', 'generated', 'submitted', 'paid');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_identity_tokens" (
	"token_id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"apple_sub" text NOT NULL,
	"apple_refresh_token" text,
	"inbox_address" text NOT NULL,
	"inbox_enabled" boolean DEFAULT true NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_inbox_address_unique" UNIQUE("inbox_address")
);
--> statement-breakpoint
CREATE TABLE "buyer_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"tax_id" text NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_email_counts" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "daily_email_counts_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"media_type" text NOT NULL,
	"expires_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"is_pinned" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"unfiled_invoice_ids" uuid[]
);
--> statement-breakpoint
CREATE TABLE "inbox_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fingerprint" text,
	"received_at" timestamp with time zone NOT NULL,
	"from_domain" text NOT NULL,
	"attachment_count" integer NOT NULL,
	"invoice_count" integer NOT NULL,
	"result" text NOT NULL,
	"skipped_parts" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_files" (
	"user_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	"invoice_index" integer NOT NULL,
	"invoice_count" integer NOT NULL,
	"invoice_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"format" text NOT NULL,
	CONSTRAINT "invoice_files_user_id_sha256_invoice_index_pk" PRIMARY KEY("user_id","sha256","invoice_index")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"folder_id" uuid,
	"reimbursement_id" uuid,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"is_new" boolean DEFAULT false NOT NULL,
	"type" text NOT NULL,
	"invoice_code" text,
	"invoice_number" text,
	"issue_date" date,
	"check_code_last6" text,
	"amount_excl_tax" bigint,
	"tax_amount" bigint,
	"total_amount" bigint,
	"tax_rate" numeric,
	"seller_name" text,
	"seller_tax_id" text,
	"buyer_name" text,
	"buyer_tax_id" text,
	"passenger_name" text,
	"travel_date" date,
	"origin" text,
	"destination" text,
	"fare_amount" bigint,
	"fuel_surcharge" bigint,
	"is_passenger_transport" boolean NOT NULL,
	"is_international" boolean NOT NULL,
	"is_refund_fee" boolean NOT NULL,
	"file_key" text NOT NULL,
	"location" json NOT NULL,
	"ocr_confidence" json NOT NULL,
	"field_boxes" json NOT NULL,
	"verify_status" text NOT NULL,
	"risk_flags" text[] DEFAULT '{}' NOT NULL,
	"verified_at" timestamp with time zone,
	"duplicate_key" text,
	"duplicate_of_id" uuid,
	"reversed_key" text,
	"has_red_invoice" boolean DEFAULT false NOT NULL,
	"saved_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reimbursements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"purpose" text NOT NULL,
	"department" text,
	"state" "reimbursement_state" DEFAULT 'draft' NOT NULL,
	"pdf_file_key" text,
	"content_version" integer DEFAULT 0 NOT NULL,
	"released_invoice_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reimbursements_pdf_check" CHECK (("reimbursements"."state" = 'draft') = ("reimbursements"."pdf_file_key" is null))
);
--> statement-breakpoint
CREATE TABLE "dishonest_sellers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text,
	"tax_id" text
);
--> statement-breakpoint
CREATE TABLE "verification_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"requested_at" timestamp with time zone DEFAULT now() NOT NULL,
	"result" text DEFAULT 'checking' NOT NULL,
	"raw_summary" jsonb,
	"certificate_file_key" text,
	"is_current" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buyer_profiles" ADD CONSTRAINT "buyer_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_email_counts" ADD CONSTRAINT "daily_email_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_messages" ADD CONSTRAINT "inbox_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_invoices" ADD CONSTRAINT "deleted_invoices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_files" ADD CONSTRAINT "invoice_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_files" ADD CONSTRAINT "invoice_files_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_files" ADD CONSTRAINT "invoice_files_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_reimbursement_id_reimbursements_id_fk" FOREIGN KEY ("reimbursement_id") REFERENCES "public"."reimbursements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reimbursements" ADD CONSTRAINT "reimbursements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_records" ADD CONSTRAINT "verification_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_records" ADD CONSTRAINT "verification_records_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_apple_sub_index" ON "users" USING btree ("apple_sub") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "buyer_profiles_user_id_index" ON "buyer_profiles" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "buyer_profiles_default_index" ON "buyer_profiles" USING btree ("user_id") WHERE "buyer_profiles"."is_default";--> statement-breakpoint
CREATE INDEX "files_user_id_index" ON "files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at") WHERE "files"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "folders_user_id_index" ON "folders" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_user_id_name_key_index" ON "folders" USING btree ("user_id","name_key") WHERE "folders"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "inbox_messages_user_id_received_at_index" ON "inbox_messages" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_messages_user_id_fingerprint_index" ON "inbox_messages" USING btree ("user_id","fingerprint");--> statement-breakpoint
CREATE INDEX "deleted_invoices_user_id_revision_index" ON "deleted_invoices" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "invoice_files_invoice_id_index" ON "invoice_files" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "invoice_files_file_key_index" ON "invoice_files" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "invoices_user_id_revision_id_index" ON "invoices" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "invoices_duplicate_key_user_id_index" ON "invoices" USING btree ("duplicate_key","user_id");--> statement-breakpoint
CREATE INDEX "invoices_reversed_key_user_id_index" ON "invoices" USING btree ("reversed_key","user_id") WHERE "invoices"."reversed_key" is not null;--> statement-breakpoint
CREATE INDEX "invoices_folder_id_index" ON "invoices" USING btree ("folder_id") WHERE "invoices"."folder_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices_reimbursement_id_index" ON "invoices" USING btree ("reimbursement_id") WHERE "invoices"."reimbursement_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices_file_key_index" ON "invoices" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "reimbursements_user_id_index" ON "reimbursements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dishonest_sellers_name_index" ON "dishonest_sellers" USING btree ("name");--> statement-breakpoint
CREATE INDEX "dishonest_sellers_tax_id_index" ON "dishonest_sellers" USING btree ("tax_id");--> statement-breakpoint
CREATE INDEX "verification_records_user_id_index" ON "verification_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verification_records_invoice_id_requested_at_index" ON "verification_records" USING btree ("invoice_id","requested_at");--> statement-breakpoint
CREATE UNIQUE INDEX "verification_records_current_index" ON "verification_records" USING btree ("invoice_id") WHERE "verification_records"."is_current";--> statement-breakpoint
CREATE INDEX "verification_records_checking_index" ON "verification_records" USING btree ("requested_at") WHERE "verification_records"."result" = 'checking';