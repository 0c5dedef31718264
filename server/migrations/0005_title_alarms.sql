CREATE TABLE "title_alarms" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"game_server" jsonb NOT NULL,
	"alarm_title" text NOT NULL,
	"muted" boolean NOT NULL,
	"muted_until" timestamp (3) with time zone,
	"alert_priority" text NOT NULL,
	CONSTRAINT "title_alarms_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
ALTER TABLE "title_alarms" ADD CONSTRAINT "title_alarms_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;