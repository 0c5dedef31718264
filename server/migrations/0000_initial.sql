CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_token_hash" text NOT NULL,
	"last_contact_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_session_token_unique" UNIQUE("session_token_hash")
);
--> statement-breakpoint
CREATE TABLE "push_routes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	CONSTRAINT "push_routes_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"payload" text NOT NULL,
	"raid_id" uuid,
	"member_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"acknowledged_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pending_shares" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_shares_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"alarm" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"ip" text NOT NULL,
	"port" integer NOT NULL,
	"platform_id" text NOT NULL,
	"encrypted_player_token" text NOT NULL,
	"is_requested" boolean NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"status" jsonb DEFAULT '{"state":"connecting"}'::jsonb NOT NULL,
	"lease_id" uuid,
	CONSTRAINT "connections_server_unique" UNIQUE("account_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"account_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"entity_id" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"alarm_title" text,
	"muted" boolean NOT NULL,
	"muted_until" timestamp (3) with time zone,
	"alert_priority" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"last_value" boolean,
	CONSTRAINT "devices_account_id_server_id_entity_id_pk" PRIMARY KEY("account_id","server_id","entity_id")
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "marker_tombstones" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "marker_tombstones_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "markers" (
	"account_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"label" text NOT NULL,
	"colour" smallint NOT NULL,
	"icon" smallint NOT NULL,
	"note" text NOT NULL,
	"is_shared" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "markers_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "servers" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"game_server_id" uuid,
	"ip" text,
	"port" integer,
	"name" text NOT NULL,
	"map_size" integer,
	"alarms_enabled" boolean NOT NULL,
	"is_shared" boolean NOT NULL,
	CONSTRAINT "servers_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "raid_alarms" (
	"raid_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"deduplication_key" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "raid_alarms_raid_id_id_pk" PRIMARY KEY("raid_id","id")
);
--> statement-breakpoint
CREATE TABLE "raid_members" (
	"raid_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reported_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"response" text,
	"responded_at" timestamp (3) with time zone,
	CONSTRAINT "raid_members_raid_id_member_id_pk" PRIMARY KEY("raid_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "raids" (
	"id" uuid PRIMARY KEY NOT NULL,
	"squad_id" uuid NOT NULL,
	"game_server_key" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_alarm_at" timestamp (3) with time zone NOT NULL,
	"last_alarm" json NOT NULL,
	"last_resend_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "squad_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"squad_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "squad_members_account_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "squads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"invite_code_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "squads_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "push_routes" ADD CONSTRAINT "push_routes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_raid_id_raids_id_fk" FOREIGN KEY ("raid_id") REFERENCES "public"."raids"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_member_id_squad_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."squad_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_shares" ADD CONSTRAINT "pending_shares_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_server_fk" FOREIGN KEY ("account_id","server_id") REFERENCES "public"."servers"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_server_fk" FOREIGN KEY ("account_id","server_id") REFERENCES "public"."servers"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marker_tombstones" ADD CONSTRAINT "marker_tombstones_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "markers" ADD CONSTRAINT "markers_server_fk" FOREIGN KEY ("account_id","server_id") REFERENCES "public"."servers"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "servers" ADD CONSTRAINT "servers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raid_alarms" ADD CONSTRAINT "raid_alarms_raid_id_raids_id_fk" FOREIGN KEY ("raid_id") REFERENCES "public"."raids"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raid_members" ADD CONSTRAINT "raid_members_raid_id_raids_id_fk" FOREIGN KEY ("raid_id") REFERENCES "public"."raids"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raid_members" ADD CONSTRAINT "raid_members_member_id_squad_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."squad_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raids" ADD CONSTRAINT "raids_squad_id_squads_id_fk" FOREIGN KEY ("squad_id") REFERENCES "public"."squads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squad_members" ADD CONSTRAINT "squad_members_squad_id_squads_id_fk" FOREIGN KEY ("squad_id") REFERENCES "public"."squads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squad_members" ADD CONSTRAINT "squad_members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_account_index" ON "events" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "events_pending_index" ON "events" USING btree ("created_at") WHERE "events"."acknowledged_at" is null;--> statement-breakpoint
CREATE INDEX "events_raid_index" ON "events" USING btree ("raid_id") WHERE "events"."raid_id" is not null;--> statement-breakpoint
CREATE INDEX "events_member_index" ON "events" USING btree ("member_id") WHERE "events"."member_id" is not null;--> statement-breakpoint
CREATE INDEX "connections_destination_index" ON "connections" USING btree ("ip","port");--> statement-breakpoint
CREATE INDEX "connections_unowned_index" ON "connections" USING btree ("id") WHERE "connections"."lease_id" is null;--> statement-breakpoint
CREATE INDEX "markers_server_index" ON "markers" USING btree ("account_id","server_id");--> statement-breakpoint
CREATE INDEX "raid_alarms_time_index" ON "raid_alarms" USING btree ("raid_id","occurred_at");--> statement-breakpoint
CREATE INDEX "raid_members_member_index" ON "raid_members" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "raids_squad_index" ON "raids" USING btree ("squad_id","last_alarm_at");--> statement-breakpoint
CREATE INDEX "squad_members_squad_index" ON "squad_members" USING btree ("squad_id");