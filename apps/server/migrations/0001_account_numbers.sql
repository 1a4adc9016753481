CREATE TABLE "account_numbers" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"last_drawn" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "number" integer;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_number_unique" UNIQUE("number");