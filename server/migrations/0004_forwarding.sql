CREATE TABLE "forwarded_raids" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"server_key" text NOT NULL,
	"squad_raid_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_alarm_at" timestamp (3) with time zone NOT NULL,
	"last_alarm_kind" text NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"alarm_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forwardings" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_url" text NOT NULL,
	"next_post_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"last_result" json
);
--> statement-breakpoint
CREATE TABLE "pending_forwards" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_forwards_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"raid_id" uuid,
	"alarm" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "forwarded_raids" ADD CONSTRAINT "forwarded_raids_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forwardings" ADD CONSTRAINT "forwardings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_forwards" ADD CONSTRAINT "pending_forwards_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "forwarded_raids_server_index" ON "forwarded_raids" USING btree ("account_id","server_key");--> statement-breakpoint
CREATE INDEX "pending_forwards_account_index" ON "pending_forwards" USING btree ("account_id");