CREATE TABLE "alarm_tests" (
	"account_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"alarm_keys" text[] NOT NULL,
	"tripped_alarm_keys" text[] DEFAULT '{}' NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alarm_tests_account_id_server_id_pk" PRIMARY KEY("account_id","server_id")
);
--> statement-breakpoint
ALTER TABLE "alarm_tests" ADD CONSTRAINT "alarm_tests_server_fk" FOREIGN KEY ("account_id","server_id") REFERENCES "public"."servers"("account_id","id") ON DELETE cascade ON UPDATE no action;