ALTER TABLE "connections" ADD COLUMN "standby_lease_id" uuid;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "standby_retry_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_standby_lease_id_leases_id_fk" FOREIGN KEY ("standby_lease_id") REFERENCES "public"."leases"("id") ON DELETE set null ON UPDATE no action;