<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tilelight simulator</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/style.css" />
        <script type="module" src="/page.js"></script>
    </head>
    <body>
        <main>
            <header class="card toolbar">
                <h1>Tilelight simulator</h1>
                <label
                    >Home
                    <select id="location"></select
                ></label>
                <label
                    >Hub mode
                    <select id="mode"></select
                ></label>
                <div>
                    <time id="clock"></time>
                    <button data-advance-sec="3600">+1 hour</button>
                    <button data-advance-sec="86400">+1 day</button>
                    <button data-advance-sec="1209600">+14 days</button>
                </div>
            </header>
            <p id="error" class="notice" role="alert"></p>
            <div class="columns">
                <section class="card">
                    <h2>Mail</h2>
                    <div id="mail"></div>
                </section>
                <section class="card">
                    <h2>Media</h2>
                    <img src="/camera/driveway/snapshot.jpg" alt="Driveway camera" />
                    <img src="/radar.gif" alt="Weather radar" />
                    <p>
                        <a href="/camera/driveway/stream.mjpg">MJPG stream</a> ·
                        <a href="/camera/driveway/snapshot.jpg">JPG snapshot</a> ·
                        <a href="/radar.gif">Radar GIF</a>
                    </p>
                </section>
                <div id="rooms"></div>
            </div>
        </main>
    </body>
</html>
