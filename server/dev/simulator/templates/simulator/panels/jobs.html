<p>Move the clock first to see listings end, uncollected orders become no-shows, or Monday's statements go out.</p>
<button class="button">Run jobs</button>
