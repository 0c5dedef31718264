CREATE TABLE "drill_members" (
	"drill_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"alert_outcome" text,
	"responded_at" timestamp (3) with time zone,
	CONSTRAINT "drill_members_drill_id_member_id_pk" PRIMARY KEY("drill_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "drills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"squad_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "drills_squad_unique" UNIQUE("squad_id")
);
--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "wipe_time" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "raid_members" ADD COLUMN "alert_outcome" text;--> statement-breakpoint
ALTER TABLE "raid_members" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "squad_members" ADD COLUMN "is_webhook_shared" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "squad_members" ADD COLUMN "is_connected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "squad_members" ADD COLUMN "last_contact_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "squad_members" ADD COLUMN "phone_report" jsonb;--> statement-breakpoint
ALTER TABLE "drill_members" ADD CONSTRAINT "drill_members_drill_id_drills_id_fk" FOREIGN KEY ("drill_id") REFERENCES "public"."drills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_members" ADD CONSTRAINT "drill_members_member_id_squad_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."squad_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_squad_id_squads_id_fk" FOREIGN KEY ("squad_id") REFERENCES "public"."squads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drill_members_member_index" ON "drill_members" USING btree ("member_id");