package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"time"

	"tilelight/server/internal/app"
	"tilelight/server/internal/license"
)

func runGrantLicense(ctx context.Context, args []string) error {
	var request license.GrantRequest
	flags := flag.NewFlagSet("tilelight grant-license", flag.ExitOnError)
	flags.StringVar(&request.OwnerEmail, "email", "", "the owner's email address (required)")
	flags.StringVar(&request.Location, "location", "", "the location's name or id, if the owner has several")
	flags.IntVar(&request.DayCount, "days", license.TermDayCount, "the number of days to add")
	flags.StringVar(&request.Reference, "reference", "", "an invoice or ticket number; repeating it adds no time")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a value that contains spaces", flags.Arg(0))
	}
	if request.OwnerEmail == "" {
		flags.Usage()
		return errors.New("--email is required")
	}

	return runWithApp(ctx, func(instance *app.App) error {
		result, err := instance.Services.Licenses.GrantLicense(ctx, request)
		if err != nil {
			return err
		}
		fmt.Printf("%q is licensed until %s\n", result.LocationName, result.EndsAt.UTC().Format(time.RFC3339))
		return nil
	})
}
