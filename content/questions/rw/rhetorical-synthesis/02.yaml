subskill: Rhetorical Synthesis
questions:
  - id: rhs-026
    difficulty: hard
    topic: pistol shrimp snaps
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A pistol shrimp produces a loud snap with its oversized claw.
      - An early explanation attributed the snap to the claw’s halves colliding.
      - The closing claw ejects water so rapidly that a vapor cavity, or cavitation bubble, forms.
      - A 2000 study synchronized high-speed video with underwater sound recordings.
      - The sound peaked a fraction of a millisecond after claw closure was complete.
      - The peak coincided with the cavitation bubble’s collapse.
    stem: |-
      The student wants to present the study’s finding about the snap’s source and specify the evidence that counted against the early explanation. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The noise, the researchers determined, is that of a pocket of vapor caving in, for it is loudest when the claw is already shut and any impact is over.'
        correct: true
      - text: 'Contrary to the early explanation, which pointed to the claw’s halves colliding, the study found the snap’s source to be a cavitation bubble’s collapse.'
        mistake: |-
          The old and new explanations are both here, and “contrary to” sets them at odds. What’s missing is the observation that showed the old one was wrong.
      - text: 'Evidence against the early explanation of the snap’s source came in 2000, when the sound was found to peak after claw closure was complete.'
        mistake: |-
          The timing evidence is exactly right, but it only tells readers what doesn’t make the sound. They never learn that a collapsing bubble does.
      - text: 'Using evidence from synchronized video and sound recordings, the study traced the snap not to a collision but to a collapsing bubble.'
        mistake: |-
          The word “evidence” appears, yet the sentence names only the recordings that were made. It doesn’t say what they revealed that ruled out a collision.
    rationale: |-
      Two things are required: what makes the snap, and which observation undercut the collision idea.
      “A pocket of vapor caving in” is the bubble’s collapse in different words. And if the noise is loudest when the claw is “already shut,” the halves striking can’t be its cause. Naming a study’s equipment or announcing that an idea was rejected isn’t the same as stating the evidence.

  - id: rhs-027
    difficulty: easy
    topic: accessory dwelling units
    passage: |-
      While researching a topic, a student has taken the following notes:
      - An accessory dwelling unit (ADU) is a small second home built on the same lot as a house.
      - Urban planner Moira Galbraith wanted to know who lives in her city’s ADUs.
      - She used building permits to locate 400 ADUs.
      - She then mailed a questionnaire to the owner of each one.
      - She found that about half of the units housed the owners’ relatives.
    stem: |-
      The student wants to describe how Galbraith collected her data. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'After locating 400 ADUs through building permits, Galbraith mailed a questionnaire to each unit’s owner.'
        correct: true
      - text: 'According to Galbraith’s data, about half of the ADUs were occupied by relatives of the owners.'
        mistake: |-
          This mentions her data, but it reports what the data showed. The student needs the steps she took to gather the information in the first place.
      - text: 'Galbraith, an urban planner, set out to learn what kinds of people live in the ADUs in her city.'
        mistake: |-
          Here you get the question behind the project. Knowing what Galbraith hoped to learn doesn’t tell you how she went about learning it.
      - text: 'The ADUs that Galbraith studied are small second homes that share their lots with other houses.'
        mistake: |-
          A definition of ADUs would be useful background in an essay, but it says nothing about the permits or questionnaires that supplied her data.
    rationale: |-
      “How Galbraith collected her data” asks for her actions. Two notes describe them: she found ADUs by using building permits, and she sent the owners a questionnaire.
      Notes about a study usually cover its question, its method, and its result. Label each note that way, then pick the sentence built from the kind that the goal names.

  - id: rhs-028
    difficulty: medium
    topic: Mary Lou Williams’s arrangements
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Mary Lou Williams was a jazz pianist, composer, and arranger whose career lasted more than five decades.
      - An arranger decides which instruments will play which parts of a piece.
      - Williams began arranging for Andy Kirk’s Twelve Clouds of Joy in 1929.
      - She continued to do so until she left that band in 1942.
      - In 1937, she wrote “Roll ’Em” for Benny Goodman’s band.
      - In the 1940s, she wrote arrangements for Duke Ellington.
    stem: |-
      The student wants to emphasize the duration of Williams’s work for a particular bandleader. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Over a career that lasted more than five decades, Williams wrote for such bandleaders as Kirk, Goodman, and Ellington.'
        mistake: |-
          A length of time and some bandleaders both appear, but the five decades measure her whole career. No single working relationship is given a duration.
      - text: 'Williams was arranging music for Kirk as early as 1929, long before she did the same for Ellington.'
        mistake: |-
          “Long before” sounds like duration, but it describes the gap between starting two jobs. You can’t tell whether the work for Kirk lasted months or years.
      - text: 'Kirk’s musicians could count on new arrangements from Williams for well over a decade.'
        correct: true
      - text: 'It was not until 1942 that Williams, a pianist and arranger, left the band led by Kirk.'
        mistake: |-
          “Not until” hints at a long stay, but the sentence supplies only the ending date. Without a starting point, readers can’t judge how long she was there.
    rationale: |-
      The time span has to belong to her work for one bandleader. The notes give a start and an end only for Andy Kirk: 1929 to 1942, or about thirteen years. “Well over a decade” sums that up.
      When several choices mention time, ask what each one is measuring. A single date marks a moment, while a duration tells how long something went on.

  - id: rhs-029
    difficulty: hard
    topic: Domesday Book
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Domesday Book records a 1086 survey of landholding in England.
      - It comprises two volumes, Great Domesday and Little Domesday.
      - Great Domesday covers about thirty counties and is organized by county, then by landholder.
      - Its entries are condensed and generally omit livestock counts.
      - Little Domesday covers three counties and is organized by county, then by landholder.
      - Its entries are more detailed and generally include livestock counts.
      - Both volumes are written in Latin.
    stem: |-
      The student wants to emphasize a similarity in the volumes’ organization while acknowledging a difference in their level of detail. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Although Little Domesday covers far fewer counties than Great Domesday does, both volumes are organized by county and then by landholder.'
        mistake: |-
          The shared organization is stressed, but the difference conceded is how much territory each volume covers. That isn’t the same as how much each entry tells you.
      - text: 'Both organized by county, the volumes nevertheless differ markedly in detail: Little Domesday generally counts livestock, whereas Great Domesday does not.'
        mistake: |-
          All the ingredients are present with the emphasis reversed. The similarity gets a brief opening phrase, while the main clause and its example highlight the difference.
      - text: 'Little Domesday may say more about each property, down to its animals, but it follows the same plan as its companion, grouping each county’s lands by holder.'
        correct: true
      - text: 'Despite the greater detail of Little Domesday’s entries, the two volumes are similar in that each records, in Latin, the results of a survey of landholding.'
        mistake: |-
          This concedes the right difference and stresses a likeness, but the likeness is in language and subject. How the entries are arranged never comes up.
    rationale: |-
      The goal ranks its two parts: the similar organization should be the main point, and the difference in detail a side remark.
      “May say more about each property” concedes the difference, and the clause after “but” delivers the main point, that both follow “the same plan.” When a goal says to emphasize one thing and acknowledge another, check which idea the sentence’s structure puts in the spotlight.

  - id: rhs-030
    difficulty: easy
    topic: dinosaur trackway speeds
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A trackway is a series of fossilized footprints left by one animal.
      - Animals take longer strides as they move faster.
      - Paleontologist Leonard Tsosie studied a trackway left by a two-legged dinosaur.
      - He wanted to determine whether the dinosaur had been walking or running.
      - He measured the length of each footprint and the distances between footprints.
      - He estimated that the dinosaur had been moving at five kilometers per hour.
    stem: |-
      The student wants to present the aim of Tsosie’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Tsosie sought to learn whether the dinosaur that left a trackway had been walking or running.'
        correct: true
      - text: 'Tsosie measured both the length of a dinosaur’s footprints and the distances between them.'
        mistake: |-
          Taking measurements is what Tsosie did during the study. The sentence leaves out the question that he hoped those measurements would answer.
      - text: 'Tsosie estimated that a two-legged dinosaur had been moving at a speed of five kilometers per hour.'
        mistake: |-
          The speed estimate is where the study ended up. An aim is what a researcher wants to find out before any results are in.
      - text: 'Tsosie studied a trackway, which is a series of fossilized footprints left by one animal.'
        mistake: |-
          This identifies and defines the thing that Tsosie examined, but a reader would still have no idea why he was examining it.
    rationale: |-
      A study’s aim is the thing that the researcher set out to discover. The notes state it directly: Tsosie “wanted to determine whether the dinosaur had been walking or running.”
      The sentence that says he “sought to learn” this presents that aim. Verbs such as “wanted,” “hoped,” and “sought” often introduce a purpose, whereas “measured” and “estimated” introduce steps and results.

  - id: rhs-031
    difficulty: hard
    topic: Dujiangyan waterworks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - At the Dujiangyan waterworks, the Fish Mouth levee divides China’s Min River into two channels.
      - The inner channel supplies farmland, which too great a volume of water would flood.
      - In the dry season, the inner channel’s lower bed draws about 60 percent of the flow.
      - In the wet season, the outer channel’s greater width draws about 60 percent.
      - The river’s total flow is several times greater in the wet season.
      - Downstream, a weir spills water from the inner channel into the outer one.
    stem: |-
      The student wants to explain why the levee alone would not be enough to protect the farmland from flooding. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The levee does not protect the farmland alone: it is assisted by a weir, which spills water out of the inner channel before it can cause flooding.'
        mistake: |-
          This shows that the levee has help and describes the helper. It doesn’t say why help is needed, which is the thing that the student wants explained.
      - text: 'The fraction of the Min that is sent toward the fields does shrink when the rains come, but by too little to offset the growth of the river itself.'
        correct: true
      - text: 'Because the inner channel has the lower bed, the levee cannot keep most of the river from heading toward the farmland for part of the year.'
        mistake: |-
          “Most of the river” sounds dangerous, but that happens in the dry season, when the river is low. The inner channel carries far more water in the wet season.
      - text: 'Since the Min swells to several times its size, even the wider outer channel must carry far more water in the wet season than in the dry.'
        mistake: |-
          The swelling river is half of the explanation, but this follows the wrong channel. Water in the outer channel isn’t what threatens the farmland.
    rationale: |-
      Distinguish a share from an amount. In the wet season the inner channel’s share drops from about 60 to 40 percent, but the river is several times larger. The farmland’s channel therefore gets more water, not less.
      A fraction that shrinks “by too little to offset” the river’s growth expresses that. When notes give percentages, ask what total each is a percentage of.

  - id: rhs-032
    difficulty: medium
    topic: solar corona heating
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The Sun’s outer atmosphere, the corona, is far hotter than its surface.
      - Scientists use both telescopes and spacecraft to investigate why.
      - Telescopes can view large areas of the corona at once.
      - Conditions there must be inferred from the light that the telescopes collect.
      - The Parker Solar Probe first flew through the corona in 2021.
      - It measures particles and magnetic fields directly, but only along its own path.
    stem: |-
      The student wants to emphasize an advantage that telescopes have over the probe in the study of coronal heating. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whereas telescope users must infer conditions in the corona from light, the probe can measure particles and magnetic fields there directly.'
        mistake: |-
          This does compare the two tools and name an advantage, but the advantage belongs to the probe. The student wants to show where telescopes do better.
      - text: 'Like the probe, which first flew through the corona in 2021, telescopes help scientists investigate why the region is so hot.'
        mistake: |-
          Telescopes come across as useful here, but “like the probe” puts the tools on equal footing. An advantage is something that one offers and the other lacks.
      - text: 'Unlike the probe, which passes through the corona itself, telescopes collect the region’s light, from which its conditions are inferred.'
        mistake: |-
          “Unlike” marks a difference and telescopes are the subject, yet having to infer conditions isn’t presented as a benefit. If anything, it is a limitation.
      - text: 'The probe samples just the thin strip of the corona that it travels through, but a telescope takes in vast stretches in one look.'
        correct: true
    rationale: |-
      Each tool has a strength in the notes. The probe measures directly, while telescopes see large areas at once. Only the second is an advantage of telescopes.
      Setting the probe’s “thin strip” against a telescope’s “vast stretches” makes that benefit plain. With any advantage goal, confirm the direction of the comparison, since the opposite advantage is often offered too.

  - id: rhs-033
    difficulty: hard
    topic: sestina form
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A sestina’s six-line stanzas all use the same six line-ending words.
      - Words ordered 1-2-3-4-5-6 in any stanza are reordered 6-1-5-2-4-3 in the next.
      - The interval between repetitions therefore ranges from one line to nine lines.
      - Elizabeth Bishop’s “Sestina” follows this pattern.
      - Its first stanza’s end words are “house,” “grandmother,” “child,” “stove,” “almanac,” and “tears.”
      - Its second stanza’s are “tears,” “house,” “almanac,” “grandmother,” “stove,” and “child.”
      - Its third stanza’s are “child,” “tears,” “stove,” “house,” “grandmother,” and “almanac.”
    stem: |-
      The student wants to illustrate that one and the same end word can be repeated at both extremes of the form’s range of intervals. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The same word, “tears,” ends two of Bishop’s lines in a row and then ends no other until the following stanza is under way.'
        mistake: |-
          One word gets a short wait and a long one, which is very close. But the long wait runs from line 7 to line 14, two short of the nine-line maximum.
      - text: 'Having ended Bishop’s third line, “child” ends no other until her twelfth, whereupon it also ends her thirteenth.'
        correct: true
      - text: 'Bishop’s poem reaches both extremes: “tears” is repeated after an interval of just one line, and “almanac” after an interval of nine.'
        mistake: |-
          Both extremes are here, and the counts are accurate. They belong to two different words, though, and the student wants to follow a single one.
      - text: 'The word “tears” travels from one extreme to the other, ending the last line of Bishop’s first stanza and the first line of her second.'
        mistake: |-
          These are extremes of position within a stanza. The two lines are next to each other, so the sentence shows just one interval, the shortest.
    rationale: |-
      The extremes are intervals of one line and nine lines, and a single word must show both.
      From the third line to the twelfth is nine lines, and from the twelfth to the thirteenth is one, so “child” qualifies. “Tears” has the shortest wait but then only a seven-line one. If a goal refers to a range, find its end points in the notes and check each example against them.

  - id: rhs-034
    difficulty: easy
    topic: employee ownership
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In an employee-owned company, workers hold most or all of the shares.
      - Economist Abena Asamoah wondered whether such companies keep their workers longer.
      - She paired 60 employee-owned companies with 60 conventional companies of similar size.
      - She compared ten years of staffing records for each pair.
      - On average, workers stayed two years longer at the employee-owned companies.
      - The gap was widest among the smallest companies.
    stem: |-
      The student wants to describe the research method that Asamoah used. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Asamoah found that workers stayed an average of two years longer at employee-owned companies than at conventional ones.'
        mistake: |-
          A comparison of the two kinds of company appears here, but as a result. The sentence doesn’t reveal how Asamoah arrived at the two-year figure.
      - text: 'Asamoah wondered whether companies in which workers hold most or all of the shares keep their staff longer.'
        mistake: |-
          Wondering about something is what starts a study. This sentence gives her research question and stops before she has done anything to answer it.
      - text: 'In Asamoah’s research, the gap in how long workers stayed was widest among the smallest companies.'
        mistake: |-
          The word “research” echoes the goal, but the size of the gap is one of her findings. None of her procedures are described.
      - text: 'Asamoah matched employee-owned companies with conventional ones of similar size and compared their staffing records.'
        correct: true
    rationale: |-
      A method is the procedure that a researcher follows. Asamoah’s had two steps: she paired companies of similar size, and she compared their staffing records. Only one sentence reports those steps.
      A quick check is to ask whether another researcher could use the sentence as instructions for repeating the study. A question or a result wouldn’t help with that.

  - id: rhs-035
    difficulty: medium
    topic: Bamum script
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ibrahim Njoya ruled the Bamum kingdom, in present-day Cameroon.
      - Around 1896, he began developing a script for the Bamum language.
      - The first version had hundreds of signs, most representing whole words.
      - After several revisions, it had about eighty signs, most representing syllables.
      - The script was used to write a history of the kingdom.
      - It was also used for court records and a book of medical remedies.
    stem: |-
      The student wants to make and support a generalization about the script’s applications. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The script grew more economical over time, shrinking from hundreds of word signs to about eighty signs that mostly stood for syllables.'
        mistake: |-
          This has the right shape, a broad claim followed by proof. Its subject, however, is the script’s design, and “applications” means what the script was used for.
      - text: 'The script served varied needs, preserving everything from the kingdom’s past to treatments for illness.'
        correct: true
      - text: 'The script that Njoya began developing around 1896 was applied to a wide range of tasks in the Bamum kingdom.'
        mistake: |-
          “A wide range of tasks” is a suitable generalization, but none of the tasks is named. The date and the inventor don’t back the claim up.
      - text: 'One application of the script, which Njoya revised several times, was the writing of a history of the kingdom.'
        mistake: |-
          The history would make a good supporting detail. On its own, though, it is a single use, and no broader statement about the script’s uses accompanies it.
    rationale: |-
      The script’s applications are its uses: a history, court records, and a book of remedies. You need a broad statement about them and some proof.
      “Served varied needs” is the broad statement, and the kingdom’s past and treatments for illness are two very different cases that bear it out. Remember that a well-supported generalization is still wrong if it concerns a different subject from the one requested.

  - id: rhs-036
    difficulty: hard
    topic: Racetrack Playa sliding stones
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Stones leave long trails across Racetrack Playa, a usually dry California lake bed.
      - The slick-mud hypothesis held that powerful winds slide stones over rain-soaked ground.
      - The raft hypothesis held that ice forms around stones in floodwater and partly lifts them, letting light winds move them.
      - In 2013, researchers observed the stones moving in a shallow pond.
      - In the observed mechanism, light winds drove thin, floating ice panels that pushed the stones without lifting them.
    stem: |-
      The student wants to emphasize a similarity between the raft hypothesis and the observed mechanism that sets both apart from the slick-mud hypothesis. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whether stones are buoyed up, as one proposal had it, or shoved, as witnesses later reported, the process calls for freezing weather rather than mere rain and gales.'
        correct: true
      - text: 'The raft hypothesis is similar to the mechanism observed in 2013 in that both involve wind acting on a lake bed that, though usually dry, has become wet.'
        mistake: |-
          This is a true similarity between the right pair. But the slick-mud hypothesis also involves wind and a wet lake bed, so the likeness doesn’t set them apart.
      - text: 'Unlike the slick-mud hypothesis, the raft hypothesis involves ice, which it credits with lifting the stones, though no such lifting was observed in 2013.'
        mistake: |-
          Ice is the right feature, but here only the raft hypothesis is said to have it. The 2013 observations are brought in as a point of disagreement.
      - text: 'In both the slick-mud hypothesis and the observed mechanism, the stones slide without being lifted, which sets the two apart from the raft hypothesis.'
        mistake: |-
          The sentence groups two accounts against a third, just as the goal asks, but it picks the wrong two. The slick-mud hypothesis should be the one left out.
    rationale: |-
      All three accounts involve wind and water. What only the raft hypothesis and the observed mechanism share is ice, along with winds that are merely light.
      “Buoyed up” stands for the raft hypothesis, “shoved” for the 2013 observations, and “rain and gales” for the slick-mud hypothesis. The first two are united by freezing weather. With three items to compare, list each one’s features before reading the choices.

  - id: rhs-037
    difficulty: medium
    topic: habit formation cues
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Habits form when an action is repeated in response to a cue.
      - A cue can be a clock time (8:00 a.m.) or an event (finishing breakfast).
      - Psychologist Dana Peretz assigned each of 200 volunteers one type of cue for daily stretching.
      - Both groups stretched on about 80 percent of ordinary days.
      - On days with disrupted schedules, the event group’s rate held steady, but the clock group’s fell by half.
      - Clock cues were easier to program into phone reminders.
    stem: |-
      The student wants to emphasize an advantage of event cues that Peretz’s study revealed. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Event cues proved effective in Peretz’s study, prompting stretching on about 80 percent of ordinary days, just as clock cues did.'
        mistake: |-
          Eighty percent sounds impressive, but clock cues reached the same rate. A result on which the two types tied can’t be an advantage of either.
      - text: 'Compared with event cues, such as finishing breakfast, the clock cues in Peretz’s study were easier to program into phones.'
        mistake: |-
          Event cues are mentioned first, which makes them seem like the focus. The benefit described, easy phone reminders, actually belongs to clock cues.
      - text: 'In Peretz’s study, stretching that was tied to an activity rather than an hour was more likely to survive a break in routine.'
        correct: true
      - text: 'Peretz’s study revealed that when schedules were disrupted, the rate of stretching fell by half among volunteers who used clock cues.'
        mistake: |-
          This exposes a weakness of clock cues but is silent about event cues. For all a reader knows, the other group’s rate dropped just as far.
    rationale: |-
      Look for the one situation in which event cues beat clock cues. On ordinary days the groups tied, but on disrupted days only the event group kept up its stretching.
      Stretching “tied to an activity” means stretching with an event cue, and “a break in routine” is a disrupted schedule. To show an advantage, a sentence has to make clear that one option outperformed the other.

  - id: rhs-038
    difficulty: easy
    topic: Homeric epithets
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The *Iliad* and the *Odyssey* are ancient Greek epic poems attributed to Homer.
      - Both poems contain many Homeric epithets.
      - A Homeric epithet is a descriptive phrase repeatedly attached to a character or thing.
      - “Swift-footed” is an epithet for the warrior Achilles.
      - “Rosy-fingered” is an epithet for the dawn.
      - Scholar Milman Parry argued that epithets helped performers fit their lines to the poems’ rhythm.
    stem: |-
      The student wants to introduce Homeric epithets to an audience that does not know what they are. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Many Homeric epithets can be found in the *Iliad* and the *Odyssey*, two epic poems from ancient Greece.'
        mistake: |-
          The poems get an introduction, but the epithets don’t. Readers learn where to find them and still wouldn’t recognize one on the page.
      - text: 'According to the scholar Milman Parry, Homeric epithets helped performers fit their lines to a poem’s rhythm.'
        mistake: |-
          Parry’s theory about the purpose of epithets would interest someone who already knows the term. A newcomer first needs to be told what an epithet is.
      - text: 'Homeric epithets are descriptive phrases, like “swift-footed,” that Homer’s epics repeatedly attach to characters or things.'
        correct: true
      - text: 'Homeric epithets are used not just for characters, such as the warrior Achilles, but also for things, such as the dawn.'
        mistake: |-
          Achilles and the dawn are things that receive epithets. The sentence neither quotes an epithet nor defines the term, so it assumes knowledge that this audience lacks.
    rationale: |-
      People who have never heard of Homeric epithets need a definition before anything else. The sentence that calls them “descriptive phrases” repeatedly attached to characters or things provides one, and “swift-footed” shows what they look like.
      For an unfamiliar audience, imagine a reader asking, “But what is that?” The right choice is the one that has already answered.

  - id: rhs-039
    difficulty: hard
    topic: optical atomic clocks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Clocks tick slightly faster at higher elevations, an effect called gravitational time dilation.
      - Physicist Emi Arai hopes to survey elevations by measuring this effect with a portable optical clock.
      - Jolts can destabilize such a clock, altering its rate.
      - She ran a trial to determine whether a long drive would destabilize hers.
      - She mounted it on vibration-damping supports.
      - After the drive, she returned it to its original laboratory bench.
      - Before and after, she checked its rate against a stationary clock.
    stem: |-
      The student wants to explain how the trial’s design kept the effect that Arai ultimately hopes to measure from being mistaken for a fault in her clock. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Since a jolt could alter the clock’s rate and so be mistaken for a change in elevation, Arai mounted the clock on vibration-damping supports.'
        mistake: |-
          This has the confusion backward. It guards against a fault being taken for time dilation, while the goal concerns time dilation being taken for a fault.
      - text: 'Arai, who ultimately hopes to measure time dilation, used a stationary clock as a reference so that any change in her own clock’s rate would show.'
        mistake: |-
          A reference clock reveals that the rate has changed but not why. A jolt and a new elevation would both show up, so the two could still be confused.
      - text: 'Arai put the instrument back exactly where it had started, for even a flawless one would have run differently if set down a floor higher or lower.'
        correct: true
      - text: 'To determine whether the drive had produced a fault in her clock, Arai returned it to its original bench and measured its rate a second time.'
        mistake: |-
          The crucial step is mentioned, but only as part of the routine. Elevation never comes up, so readers can’t see what using the same bench protected against.
    rationale: |-
      The effect that Arai hopes to measure is the change in a clock’s rate with height. In this trial it would be a nuisance: a healthy clock set down at a new height would seem to have been damaged.
      Returning it to the same bench removes that risk, and the remark about “a flawless one” explains why. With “mistaken for,” check which thing is taken for which.

  - id: rhs-040
    difficulty: easy
    topic: cocktail party effect
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The cocktail party effect is the ability to follow one voice among many.
      - Psychologist Andrei Rusu tested this ability in two experiments.
      - In both, listeners tried to repeat one speaker’s words while a second speaker talked.
      - In the first experiment, the two voices came from the same direction.
      - In the second experiment, the two voices came from opposite directions.
      - Each experiment involved forty adult listeners.
    stem: |-
      The student wants to emphasize a difference between the two experiments. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The voices came from the same direction in the first experiment but from opposite directions in the second.'
        correct: true
      - text: 'In each of the two experiments, forty adults tried to repeat one speaker’s words while another speaker talked.'
        mistake: |-
          The number of listeners and their task were the same both times, so this sentence brings out what the experiments had in common.
      - text: 'In the second experiment, listeners heard two different voices that came from opposite directions.'
        mistake: |-
          “Different” and “opposite” suggest a contrast, but they describe the voices within one experiment. The first experiment isn’t there to be compared.
      - text: 'Rusu ran two experiments on the cocktail party effect, which is the ability to follow one voice among many.'
        mistake: |-
          This tells you the subject of the experiments and how many there were. It treats them as a pair and never distinguishes one from the other.
    rationale: |-
      The experiments had the same task and the same number of listeners. Just one thing changed: where the voices came from.
      The sentence that sets “the same direction” against “opposite directions” puts that change front and center. A statement of difference needs both sides, so make sure that your choice says something about each of the things being compared.

  - id: rhs-041
    difficulty: medium
    topic: Ryukyu Kingdom trade
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The Ryukyu Kingdom was a maritime state centered on the island of Okinawa.
      - Okinawan rulers began sending official trade missions to China in 1372.
      - These missions continued until the 1870s.
      - By the 1420s, official ships were also sailing to Siam (now Thailand).
      - The last official voyage to Siam took place in 1570.
      - Ryukyuan ships carried Chinese porcelain to Siam and returned with pepper and dyewood.
    stem: |-
      The student wants to compare the durations of the two trading relationships. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Official Ryukyuan missions to China endured for a remarkable five centuries, during which ships also sailed to Siam.'
        mistake: |-
          Both partners are named, but only the China trade gets a length. The voyages to Siam could have lasted ten years or four hundred.
      - text: 'Okinawan rulers began trading with China in 1372, about half a century before their ships are known to have been sailing to Siam.'
        mistake: |-
          “Half a century” is the gap between the two starting points. Knowing which relationship began first doesn’t reveal how long either one went on.
      - text: 'For roughly 150 years, Ryukyu traded with both China and Siam, exchanging one’s porcelain for the other’s pepper.'
        mistake: |-
          This span is the period when the two relationships overlapped. It merges them into one figure instead of setting one’s length against the other’s.
      - text: 'Ryukyu’s official voyages to Siam spanned about a century and a half, less than a third as long as those to China.'
        correct: true
    rationale: |-
      Work out each span from the dates. Missions to China ran from 1372 to the 1870s, about 500 years. Voyages to Siam ran from around the 1420s to 1570, about 150 years.
      Saying that one lasted “less than a third as long” as the other compares those lengths directly. A correct choice may do arithmetic with the notes instead of repeating their numbers.

  - id: rhs-042
    difficulty: hard
    topic: Do Ho Suh’s fabric rooms
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Artist Do Ho Suh makes full-scale fabric replicas of his former residences.
      - *Seoul Home/L.A. Home* (1999) reproduces in silk part of the house where he grew up.
      - That house was modeled on a nineteenth-century building in a Korean royal palace.
      - The palace building was designed to resemble a scholar’s private dwelling.
      - Suh has extended the silk work’s title with the names of cities that later exhibited it.
      - *The Perfect Home II* (2003) reproduces his New York apartment in nylon.
    stem: |-
      The student wants to present one of Suh’s works as the continuation of a process that Suh himself did not set in motion. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: '*The Perfect Home II* continues a process already under way in 1999, when a house in Korea was reproduced at full scale in silk.'
        mistake: |-
          The passive voice hides who made that 1999 work: Suh. The nylon apartment continues something, but it is something that the artist started himself.
      - text: 'A silk piece from 1999 stands at three removes from the sort of scholar’s dwelling that royal builders once set out to imitate.'
        correct: true
      - text: 'The process of imitation began long before Suh did any sewing: his boyhood house was modeled on a palace building that was itself modeled on a dwelling.'
        mistake: |-
          This identifies the right process and shows that it predates Suh’s art. But it stops at the house, so none of his works is presented as the next step.
      - text: 'Though based on a house that others built, *Seoul Home/L.A. Home* has continued to develop, its title lengthening as it moves from city to city.'
        mistake: |-
          Other people built the house, but the process that continues here is the lengthening of the title. Suh set that in motion when he named and renamed the work.
    rationale: |-
      Look for something that was happening before Suh took part. The palace building copied a scholar’s dwelling, his family’s house copied the palace building, and his silk work copies the house.
      “At three removes” means three steps away, so the sentence makes the artwork the latest link in a chain that “royal builders” began. Check both who started a process and what continues it.

  - id: rhs-043
    difficulty: easy
    topic: triboluminescence explained
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Triboluminescence is light given off when certain materials are crushed, scratched, or pulled apart.
      - The term comes from a Greek word for “rub” and a Latin word for “light.”
      - Sugar crystals are triboluminescent.
      - Crushing the crystals separates positive and negative electric charges.
      - The charges then jump back together through the air.
      - This causes nitrogen in the air to glow blue.
    stem: |-
      The student wants to explain how triboluminescence occurs in sugar to an audience already familiar with the term. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Sugar crystals display triboluminescence, which is light given off when certain materials are crushed, scratched, or pulled apart.'
        mistake: |-
          Most of this sentence defines a term that the audience already knows, and it never gets to the electric charges that make sugar glow.
      - text: 'Sugar’s triboluminescence arises when crushing separates charges, which reunite and make nitrogen glow.'
        correct: true
      - text: 'The term for sugar’s glow, triboluminescence, comes from a Greek word for “rub” and a Latin word for “light.”'
        mistake: |-
          This explains how the word was formed. The student wants to explain how the light is formed, which is a matter of physics.
      - text: 'Sugar is one of the materials that are triboluminescent, and the glow that can be seen around its crystals is blue.'
        mistake: |-
          Skipping the definition is right for this audience, but the sentence only reports that sugar glows and in what color. It gives no cause.
    rationale: |-
      These readers know what triboluminescence means, so the sentence can skip the definition and go straight to the process.
      The last three notes lay that process out: crushing separates charges, the charges jump back together, and nitrogen glows. When an audience is described as familiar with something, favor the choice that spends its words on what they don’t yet know.

  - id: rhs-044
    difficulty: hard
    topic: gallium melting
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Gallium melts at about 30°C but can remain liquid below that temperature, a state called supercooling.
      - Chemistry instructor Piotr Kaczmarek tested whether physical disturbance is enough to make supercooled gallium solidify.
      - He melted thirty samples and cooled them to 24°C.
      - Ten undisturbed samples remained supercooled.
      - Ten samples disturbed with a clean plastic rod remained supercooled.
      - Ten samples disturbed with an identical rod bearing a seed crystal (a grain of solid gallium) solidified.
    stem: |-
      The student wants to present a finding that both answers Kaczmarek’s research question and identifies what triggered solidification. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Kaczmarek found that supercooled gallium solidified when disturbed with a rod bearing a seed crystal but remained liquid when left undisturbed.'
        mistake: |-
          These two groups differ in both disturbance and seeding. Without the clean-rod result, a reader could conclude that disturbance alone did the job, so his question goes unanswered.
      - text: 'Physical disturbance was not enough to trigger solidification, Kaczmarek found: samples disturbed with a clean rod remained supercooled, as did undisturbed ones.'
        mistake: |-
          This answers the research question with a clear no. It covers only the samples that stayed liquid, however, and never identifies what made the others solidify.
      - text: 'To learn whether disturbance is enough to trigger solidification, Kaczmarek compared the effect of a clean rod with that of a rod bearing a seed crystal.'
        mistake: |-
          The question and the crucial comparison are both named, but no outcome is. This is the study’s design, and the student wants a finding.
      - text: 'In Kaczmarek’s trials, prodding the cooled liquid failed to harden it unless the tool carried a speck of the metal in solid form.'
        correct: true
    rationale: |-
      Kaczmarek asked whether disturbance is enough. The clean rod shows that it wasn’t, and the seeded rod shows what did work.
      “Prodding…failed to harden it” gives the answer, and “unless the tool carried a speck of the metal” names the trigger. When notes describe several groups, the telling comparison is between the two that differ in just one respect.

  - id: rhs-045
    difficulty: medium
    topic: detective fiction fair play
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In “fair play” detective novels, every necessary clue appears before the solution.
      - The convention is meant to give readers a chance to solve the crime.
      - Even so, readers rarely identify the culprit.
      - Literary scholar Judith Talbot wondered how authors keep readers from noticing clues.
      - She recorded the location and context of each clue in fifty novels.
      - Most clues appeared in lists or just before dramatic interruptions.
      - She next hopes to study film adaptations.
    stem: |-
      The student wants to present the aim of Talbot’s study of the novels. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The novels in Talbot’s study present every necessary clue, with the aim of giving readers a chance to solve the crime.'
        mistake: |-
          The words “with the aim of” are inviting, but this is the novelists’ purpose in playing fair. Talbot had a different purpose in studying them.
      - text: 'Having studied the clues in fifty fair play novels, Talbot hopes to turn her attention to film adaptations.'
        mistake: |-
          “Hopes to” does introduce a goal, but it is the goal of a future project. The reason for the study of the novels goes unstated.
      - text: 'Talbot’s study shows that authors tend to tuck clues into lists or place them just before dramatic interruptions.'
        mistake: |-
          This is the answer that Talbot reached. Presenting her aim means stating the question she began with, before she knew where the clues would be.
      - text: 'Behind Talbot’s survey of fifty novels was a desire to understand how writers manage to hide information in plain sight.'
        correct: true
    rationale: |-
      The notes contain three purposes: why novelists play fair, why Talbot studied the novels, and what she wants to do next. The goal asks for the second.
      She wondered how authors keep readers from noticing clues that are right there on the page, which is what hiding “information in plain sight” means. Whenever you spot an aim, check whose it is and which project it belongs to.

  - id: rhs-046
    difficulty: hard
    topic: limpet teeth
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Tensile strength is the pulling force per unit area that a material can withstand.
      - It typically declines as sample size increases, because larger samples contain more flaws.
      - A 2015 study stretched samples of limpet tooth, which is reinforced with goethite (mineral) nanofibers.
      - The samples’ tensile strength rivaled or exceeded that of spider silk.
      - It showed no clear dependence on sample size.
      - The researchers attributed both results to the nanofibers, whose diameter is below the critical size at which flaws cause weakening.
    stem: |-
      The student wants to present the finding that makes limpet tooth an exception to a general rule, along with its proposed cause, to an audience unfamiliar with materials science. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Limpet tooth proved exceptionally hard to pull apart, rivaling even spider silk, apparently because its mineral threads are too fine for flaws to weaken.'
        mistake: |-
          The language is plain and the cause is right. But being exceptionally strong breaks no rule in the notes; the rule is that strength falls as size grows.
      - text: 'As a rule, bigger pieces of a material are weaker because they contain more flaws, but limpet tooth turned out to be an exception.'
        mistake: |-
          “Because” supplies a cause, but it is the cause of the rule. Why limpet tooth escapes that rule, the thinness of its fibers, is left out.
      - text: 'The tensile strength of limpet tooth, unlike that of typical materials, is size independent, apparently because its goethite nanofibers are of subcritical diameter.'
        mistake: |-
          The finding and the cause are both correct. A newcomer, however, would be stopped by “tensile strength,” “goethite nanofibers,” and “subcritical diameter,” none of which is explained.
      - text: 'Oddly, big slivers of limpet tooth held up about as well as small ones, perhaps because the strands inside are too slender for imperfections to matter.'
        correct: true
    rationale: |-
      The study had two results, so first find the general rule: larger samples are weaker. The result that breaks it is that size made no clear difference.
      Big slivers holding up “about as well as small ones” reports that, and strands “too slender for imperfections to matter” gives the cause in everyday words. An impressive result isn’t necessarily an exception; an exception needs a rule to violate.

  - id: rhs-047
    difficulty: easy
    topic: pedestrianized shopping streets
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A pedestrianized street is one that has been closed to most motor vehicles.
      - Geographer Lucia Donati studied a shopping street that was pedestrianized in 2018.
      - The street is six blocks long and has about ninety shops.
      - After the change, the shops’ sales rose by 15 percent.
      - After the change, deliveries to the shops took longer.
      - Donati collected her data over three years.
    stem: |-
      The student wants to emphasize a benefit that the change brought to the street’s shops. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Once the street was closed to most motor vehicles, its shops saw their sales climb by 15 percent.'
        correct: true
      - text: 'After the street was pedestrianized in 2018, deliveries to its shops took longer than before.'
        mistake: |-
          Slower deliveries did follow the change, but they make running a shop harder. That is a drawback, and the student is looking for a benefit.
      - text: 'Six blocks long, the pedestrianized street that Donati studied is home to about ninety shops.'
        mistake: |-
          Ninety shops may sound like a sign of success, but the number just describes the street. Nothing here shows that anything improved for those businesses.
      - text: 'Donati spent three years collecting data on a shopping street that had been closed to most vehicles.'
        mistake: |-
          This tells how long the research took. It doesn’t pass along anything that Donati learned about the shops, whether good or bad.
    rationale: |-
      A benefit is a good result. The notes list two results of closing the street to vehicles: sales went up, and deliveries slowed down. Only the rise in sales is good for the shops.
      If the notes give both sides of a change, mark each effect as a plus or a minus first. Then choose the sentence that features the side you were asked for.

  - id: rhs-048
    difficulty: medium
    topic: Delano grape strike
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In 1965, Filipino American farmworkers went on strike against grape growers near Delano, California.
      - A largely Mexican American farmworkers’ union soon joined them.
      - The strikers picketed vineyards, marched to Sacramento, and called for a boycott.
      - Dockworkers refused to load the growers’ grapes onto ships.
      - Millions of shoppers stopped buying grapes.
      - Students and clergy helped publicize the boycott.
      - In 1970, major growers signed union contracts.
    stem: |-
      The student wants to make and support a generalization about the role of people outside agriculture in the strike. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The strike depended on cooperation among different groups, as when a largely Mexican American union joined the Filipino Americans who began it.'
        mistake: |-
          There is a generalization and an example, but both groups in the example were farmworkers. The student’s subject is people who didn’t work in agriculture.
      - text: 'People outside agriculture played a variety of roles in the strike, which began in 1965 and led to union contracts five years later.'
        mistake: |-
          The opening claim fits the goal perfectly. What follows is a timeline, however, and dates do nothing to show what those people contributed.
      - text: 'Allies far from the vineyards added to the pressure on growers: dockworkers would not handle their grapes, and shoppers would not buy them.'
        correct: true
      - text: 'During the strike, dockworkers refused to load the growers’ grapes onto ships, and students helped to publicize the boycott.'
        mistake: |-
          These are two good examples of outsiders helping, but the sentence simply lists them. It draws no overall conclusion about the part that such people played.
    rationale: |-
      Sort the groups in the notes. Farmworkers were inside agriculture; dockworkers, shoppers, students, and clergy were outside it.
      “Allies far from the vineyards added to the pressure” is a general claim about the outsiders, and the dockworkers and shoppers after the colon are its support. A claim without examples, or examples without a claim, would do only half the job.

  - id: rhs-049
    difficulty: hard
    topic: Bantu expansion
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Bantu languages spread from the Nigeria-Cameroon borderlands across much of Africa.
      - The early-split model holds that the eastern branch diverged north of the Congo rainforest and skirted it.
      - It predicts that eastern languages will prove about equally related to all western ones.
      - The late-split model holds that the eastern branch diverged after speakers had crossed the rainforest southward.
      - It predicts that eastern languages will prove more closely related to southwestern languages than to northwestern ones.
      - Linguists measure relatedness by comparing vocabulary.
    stem: |-
      The student wants to emphasize a difference between the models in a way that shows how linguists could decide between them. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The models differ over where the eastern branch diverged: north of the rainforest in the early-split model but south of it in the late-split model.'
        mistake: |-
          This is a clear difference, but it concerns ancient movements that no linguist can watch. It points to nothing in the languages themselves that could settle the matter.
      - text: 'Word lists from the east should resemble those from the southwest more than those from the northwest if the branch broke away late, but not if it did so early.'
        correct: true
      - text: 'Linguists could decide between the two differing models by comparing vocabulary, since each model makes a prediction about how eastern and western languages are related.'
        mistake: |-
          The sentence promises a test and names the tool, yet it never says how the predictions differ. Readers couldn’t tell which result would favor which model.
      - text: 'The late-split model predicts different degrees of relatedness, with eastern languages proving closer in vocabulary to southwestern languages than to northwestern ones.'
        mistake: |-
          The difference described is between groups of languages within one model. Unless you also hear what the rival model expects, this result can’t separate the two.
    rationale: |-
      Linguists can decide between the models only where the two expect different evidence. So the sentence needs a result that can be checked, plus what each model says about it.
      Comparing “word lists” is the check. A special likeness between east and southwest should appear if the split was late “but not” if it was early. Separate what a theory claims happened from what it predicts you’ll find.

  - id: rhs-050
    difficulty: medium
    topic: lake-effect snow
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Lake-effect snow forms when cold air gathers heat and moisture from a warmer lake.
      - The air rises, forms clouds, and drops snow downwind.
      - The distance that the air travels over water is called the fetch.
      - A longer fetch generally produces heavier snow.
      - New York’s Tug Hill region lies just east of Lake Ontario, where west winds have a long fetch.
      - Parts of Tug Hill average more than 200 inches of snow a year.
    stem: |-
      The student wants to account for Tug Hill’s snowfall to an audience unfamiliar with lake-effect snow. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Tug Hill, a region of New York just east of Lake Ontario, owes its heavy lake-effect snow to the long fetch of west winds.'
        mistake: |-
          This gives a cause and helpfully locates the region. But it relies on “lake-effect snow” and “fetch,” two terms that these readers wouldn’t understand.
      - text: 'Cold winds soak up moisture on their long trip across Lake Ontario’s warmer water, then shed it over Tug Hill as snow.'
        correct: true
      - text: 'Lake-effect snow is snow that falls downwind of a lake after cold air has gathered heat and moisture from the water.'
        mistake: |-
          Beginners would find this definition clear, but it never mentions Tug Hill. The student’s task is to explain the snow in that particular place.
      - text: 'Thanks to a phenomenon known as lake-effect snow, parts of Tug Hill receive more than 200 inches of snow in an average year.'
        mistake: |-
          “A phenomenon known as” sounds like the start of an explanation, yet it only supplies a name. Newcomers still wouldn’t know how a lake can produce snow.
    rationale: |-
      The sentence has to say why Tug Hill gets so much snow, and it can’t assume that readers know any weather terms.
      Cold winds picking up moisture from a warmer lake and dropping it as snow is the lake effect itself, and the “long trip” conveys the fetch. For beginners, describing a process does more good than naming it.
