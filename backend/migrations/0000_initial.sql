CREATE TABLE "email_code" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identity_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "rate_limit" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonce" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "app_user" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"photo_id" uuid,
	"birth_year" smallint NOT NULL,
	"language" text NOT NULL,
	"theme" text DEFAULT 'modern' NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "app_user_accountId_unique" UNIQUE("account_id"),
	CONSTRAINT "app_user_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "album_item" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"adder_id" uuid NOT NULL,
	"media" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"checksum" text,
	"caption" text,
	"taken_local" text NOT NULL,
	"source_message_id" text,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deleted_by_id" uuid,
	CONSTRAINT "album_item_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_state" (
	"space_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"first_sequence" integer NOT NULL,
	"read_sequence" integer NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "chat_state_space_id_chat_id_user_id_pk" PRIMARY KEY("space_id","chat_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chat" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text,
	"member_ids" uuid[],
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "message" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"type" text NOT NULL,
	"state" text DEFAULT 'sent' NOT NULL,
	"body" text,
	"media" jsonb,
	"waveform" smallint[],
	"reply_to_id" uuid,
	"mentioned_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"nudged_user_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"status" text NOT NULL,
	"inviter_id" uuid,
	"invitee_id" uuid,
	"token_hash" text,
	"anchor_person_id" uuid NOT NULL,
	"relationship" jsonb NOT NULL,
	"person_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitation_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "ledger_budget" (
	"space_id" uuid NOT NULL,
	"ledger_key" text NOT NULL,
	"month" text NOT NULL,
	"currency" text NOT NULL,
	"limit_minor" bigint,
	CONSTRAINT "ledger_budget_space_id_ledger_key_month_currency_pk" PRIMARY KEY("space_id","ledger_key","month","currency")
);
--> statement-breakpoint
CREATE TABLE "ledger_closed_month" (
	"space_id" uuid NOT NULL,
	"ledger_key" text NOT NULL,
	"month" text NOT NULL,
	"budget_limits" jsonb NOT NULL,
	"closed_by" uuid NOT NULL,
	"closed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_closed_month_space_id_ledger_key_month_pk" PRIMARY KEY("space_id","ledger_key","month")
);
--> statement-breakpoint
CREATE TABLE "ledger_entry" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"shared" boolean NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"payer_person_id" uuid NOT NULL,
	"splits" jsonb NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"receipt" jsonb,
	"recurring_bill_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recurring_bill" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"shared" boolean NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"payer_person_id" uuid NOT NULL,
	"splits" jsonb NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"day_of_month" smallint NOT NULL,
	"zone" text NOT NULL,
	"active" boolean NOT NULL,
	"next_date" date NOT NULL,
	"next_post_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"space_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"object_key" text NOT NULL,
	"content_hash" text NOT NULL,
	"kind" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_count" bigint NOT NULL,
	"width" integer,
	"height" integer,
	"duration_ms" integer,
	"thumbhash" text,
	"thumbnail_byte_count" integer,
	"captured_local" text,
	"is_counted" boolean DEFAULT true NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_reference" (
	"space_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" text NOT NULL,
	"media_id" uuid NOT NULL,
	"is_suspended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "media_reference_space_id_record_type_record_id_pk" PRIMARY KEY("space_id","record_type","record_id")
);
--> statement-breakpoint
CREATE TABLE "memo_event" (
	"id" uuid PRIMARY KEY NOT NULL,
	"memo_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	"is_author_only" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memo_subscription" (
	"memo_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "memo_subscription_memo_id_user_id_pk" PRIMARY KEY("memo_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "memo" (
	"id" uuid PRIMARY KEY NOT NULL,
	"space_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_version" bigint NOT NULL,
	"schedule_version" bigint NOT NULL,
	"moved_version" bigint NOT NULL,
	"moved_at" timestamp (3) with time zone,
	"reminders_handled_until" timestamp (3) with time zone NOT NULL,
	"reminder_job_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "occurrence_state" (
	"memo_id" uuid NOT NULL,
	"occurrence_date" text NOT NULL,
	"record" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "occurrence_state_memo_id_occurrence_date_pk" PRIMARY KEY("memo_id","occurrence_date")
);
--> statement-breakpoint
CREATE TABLE "device_report" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"allows_notifications" boolean NOT NULL,
	"covered_until" timestamp (3) with time zone NOT NULL,
	"space_versions" jsonb NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_setting" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_email_fallback_enabled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"space_id" uuid NOT NULL,
	"record_id" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"data" jsonb NOT NULL,
	"erased_id" uuid,
	"pending_session_ids" uuid[] NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "block" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "block_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "report" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"reported_user_id" uuid,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"message_body" text,
	"message_media" jsonb,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_id" text,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "membership" (
	"space_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "membership_space_id_user_id_pk" PRIMARY KEY("space_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "space" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"cover_preset" smallint NOT NULL,
	"cover_photo" jsonb,
	"creator_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp (3) with time zone,
	"storage_used_bytes" bigint DEFAULT 0 NOT NULL,
	"invite_code" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "space_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "applied_mutation" (
	"space_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"record_id" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "applied_mutation_space_id_user_id_idempotency_key_pk" PRIMARY KEY("space_id","user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "record_change" (
	"space_id" uuid NOT NULL,
	"type" text NOT NULL,
	"record_id" text NOT NULL,
	"version" bigint NOT NULL,
	"parent_id" text,
	"audience" uuid[],
	"past_audience" uuid[],
	"record" jsonb,
	CONSTRAINT "record_change_space_id_type_record_id_pk" PRIMARY KEY("space_id","type","record_id")
);
--> statement-breakpoint
CREATE TABLE "age_order" (
	"id" uuid PRIMARY KEY NOT NULL,
	"space_id" uuid NOT NULL,
	"older_person_id" uuid NOT NULL,
	"younger_person_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "custom_term" (
	"space_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"term" text NOT NULL,
	CONSTRAINT "custom_term_user_id_person_id_pk" PRIMARY KEY("user_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "person" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"gender" text DEFAULT 'unknown' NOT NULL,
	"color_index" smallint NOT NULL,
	"photo_id" uuid,
	"birth_month" smallint,
	"birth_day" smallint,
	"is_lunar_birthday" boolean DEFAULT false NOT NULL,
	"is_deceased" boolean DEFAULT false NOT NULL,
	"is_placeholder" boolean DEFAULT false NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "relation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"type" text NOT NULL,
	"from_person_id" uuid NOT NULL,
	"to_person_id" uuid NOT NULL,
	"is_former" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identity" ADD CONSTRAINT "identity_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session" ADD CONSTRAINT "session_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_item" ADD CONSTRAINT "album_item_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_state" ADD CONSTRAINT "chat_state_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat" ADD CONSTRAINT "chat_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message" ADD CONSTRAINT "message_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_invitee_id_app_user_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."app_user"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_budget" ADD CONSTRAINT "ledger_budget_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_closed_month" ADD CONSTRAINT "ledger_closed_month_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entry" ADD CONSTRAINT "ledger_entry_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_bill" ADD CONSTRAINT "recurring_bill_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_reference" ADD CONSTRAINT "media_reference_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_reference" ADD CONSTRAINT "media_reference_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memo_event" ADD CONSTRAINT "memo_event_memo_id_memo_id_fk" FOREIGN KEY ("memo_id") REFERENCES "public"."memo"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memo_subscription" ADD CONSTRAINT "memo_subscription_memo_id_memo_id_fk" FOREIGN KEY ("memo_id") REFERENCES "public"."memo"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memo" ADD CONSTRAINT "memo_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrence_state" ADD CONSTRAINT "occurrence_state_memo_id_memo_id_fk" FOREIGN KEY ("memo_id") REFERENCES "public"."memo"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_report" ADD CONSTRAINT "device_report_session_id_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_report" ADD CONSTRAINT "device_report_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_setting" ADD CONSTRAINT "notification_setting_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification" ADD CONSTRAINT "notification_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification" ADD CONSTRAINT "notification_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "block" ADD CONSTRAINT "block_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "block" ADD CONSTRAINT "block_blocked_user_id_app_user_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report" ADD CONSTRAINT "report_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership" ADD CONSTRAINT "membership_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_mutation" ADD CONSTRAINT "applied_mutation_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_change" ADD CONSTRAINT "record_change_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "age_order" ADD CONSTRAINT "age_order_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "age_order" ADD CONSTRAINT "age_order_older_person_id_person_id_fk" FOREIGN KEY ("older_person_id") REFERENCES "public"."person"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "age_order" ADD CONSTRAINT "age_order_younger_person_id_person_id_fk" FOREIGN KEY ("younger_person_id") REFERENCES "public"."person"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_term" ADD CONSTRAINT "custom_term_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_term" ADD CONSTRAINT "custom_term_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_term" ADD CONSTRAINT "custom_term_person_id_person_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."person"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person" ADD CONSTRAINT "person_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relation" ADD CONSTRAINT "relation_space_id_space_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."space"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relation" ADD CONSTRAINT "relation_from_person_id_person_id_fk" FOREIGN KEY ("from_person_id") REFERENCES "public"."person"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relation" ADD CONSTRAINT "relation_to_person_id_person_id_fk" FOREIGN KEY ("to_person_id") REFERENCES "public"."person"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identity_user_id_index" ON "identity" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_user_id_index" ON "session" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "album_item_space_id_content_hash_index" ON "album_item" USING btree ("space_id","content_hash");--> statement-breakpoint
CREATE INDEX "album_item_space_id_source_message_id_index" ON "album_item" USING btree ("space_id","source_message_id") WHERE "album_item"."source_message_id" is not null;--> statement-breakpoint
CREATE INDEX "album_item_space_id_deleted_at_index" ON "album_item" USING btree ("space_id","deleted_at") WHERE "album_item"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "message_space_id_chat_id_sequence_index" ON "message" USING btree ("space_id","chat_id","sequence");--> statement-breakpoint
CREATE INDEX "message_nudge_index" ON "message" USING btree ("space_id","sender_id","nudged_user_id","sent_at") WHERE "message"."nudged_user_id" is not null;--> statement-breakpoint
CREATE INDEX "invitation_space_id_status_index" ON "invitation" USING btree ("space_id","status");--> statement-breakpoint
CREATE INDEX "invitation_invitee_id_index" ON "invitation" USING btree ("invitee_id");--> statement-breakpoint
CREATE INDEX "ledger_entry_space_id_owner_id_index" ON "ledger_entry" USING btree ("space_id","owner_id");--> statement-breakpoint
CREATE INDEX "recurring_bill_space_id_index" ON "recurring_bill" USING btree ("space_id");--> statement-breakpoint
CREATE INDEX "recurring_bill_next_post_at_index" ON "recurring_bill" USING btree ("next_post_at") WHERE active;--> statement-breakpoint
CREATE INDEX "media_space_id_is_counted_byte_count_index" ON "media" USING btree ("space_id","is_counted","byte_count");--> statement-breakpoint
CREATE INDEX "media_expires_at_index" ON "media" USING btree ("expires_at") WHERE "media"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "media_reference_media_id_index" ON "media_reference" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "memo_event_memo_id_index" ON "memo_event" USING btree ("memo_id");--> statement-breakpoint
CREATE INDEX "memo_subscription_user_id_index" ON "memo_subscription" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memo_space_id_author_id_index" ON "memo" USING btree ("space_id","author_id");--> statement-breakpoint
CREATE INDEX "memo_deleted_at_index" ON "memo" USING btree ("deleted_at") WHERE "memo"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "device_report_user_id_index" ON "device_report" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notification_user_id_created_at_index" ON "notification" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notification_space_id_record_id_index" ON "notification" USING btree ("space_id","record_id");--> statement-breakpoint
CREATE INDEX "block_blocked_user_id_index" ON "block" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "report_space_id_status_index" ON "report" USING btree ("space_id","status");--> statement-breakpoint
CREATE INDEX "report_reporter_id_created_at_index" ON "report" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "audit_log_space_id_created_at_index" ON "audit_log" USING btree ("space_id","created_at");--> statement-breakpoint
CREATE INDEX "membership_user_id_index" ON "membership" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "record_change_space_id_version_index" ON "record_change" USING btree ("space_id","version");--> statement-breakpoint
CREATE INDEX "record_change_space_id_type_version_index" ON "record_change" USING btree ("space_id","type","version");--> statement-breakpoint
CREATE INDEX "record_change_space_id_parent_id_index" ON "record_change" USING btree ("space_id","parent_id") WHERE "record_change"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "age_order_space_id_index" ON "age_order" USING btree ("space_id");--> statement-breakpoint
CREATE INDEX "custom_term_space_id_index" ON "custom_term" USING btree ("space_id");--> statement-breakpoint
CREATE INDEX "person_space_id_index" ON "person" USING btree ("space_id");--> statement-breakpoint
CREATE INDEX "relation_space_id_index" ON "relation" USING btree ("space_id");