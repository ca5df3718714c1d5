ALTER TABLE "chats" ADD COLUMN "notified_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "collapse_key" text;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_collapse_key_index" ON "notifications" USING btree ("user_id","collapse_key") WHERE "notifications"."collapse_key" is not null;