DROP INDEX "events_member_index";--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "sender_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "device_key" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "lease_id" uuid;--> statement-breakpoint
CREATE INDEX "events_member_index" ON "events" USING btree ("member_id","created_at") WHERE "events"."member_id" is not null;