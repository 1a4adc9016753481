CREATE TABLE "key_proofs" (
	"key_name" text PRIMARY KEY NOT NULL,
	"proof" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_token_hash" text;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "reached" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "sessions_push_token_hash_index" ON "sessions" USING btree ("push_token_hash");